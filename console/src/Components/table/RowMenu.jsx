import { ActionIcon, Menu } from "@mantine/core";
import { mdiDotsVertical } from "@mdi/js";
import { useRef } from "react";
import { Icon } from "../Icon.jsx";

/** The actions of the row called `name`. An item is `{ label, icon, onClick, isDestructive? }`. */
export const RowMenu = ({ name, items }) => {
    const buttonRef = useRef(null);

    // A dialog returns the focus to the element that had it, and the menu item is gone by then.
    const selectItem = item => {
        buttonRef.current.focus();
        item.onClick();
    };

    return (
        <Menu width={200}>
            <Menu.Target>
                <ActionIcon ref={buttonRef} aria-label={`Actions for ${name}`} display="flex">
                    <Icon path={mdiDotsVertical} />
                </ActionIcon>
            </Menu.Target>
            <Menu.Dropdown>
                {items.map(item => (
                    <Menu.Item
                        key={item.label}
                        color={item.isDestructive ? "red" : undefined}
                        leftSection={<Icon path={item.icon} size={18} />}
                        onClick={() => selectItem(item)}
                    >
                        {item.label}
                    </Menu.Item>
                ))}
            </Menu.Dropdown>
        </Menu>
    );
};
