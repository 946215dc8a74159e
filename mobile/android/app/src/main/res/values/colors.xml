<resources>
    <color name="primary">#1976D2</color>
    <color name="icon_background">#FFD54F</color>
</resources>
