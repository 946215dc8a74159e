<resources>
    <string name="app_name">Sambang</string>
</resources>
