import { downloadFile } from "../Api/downloadFile.js";
import { FileFormatMenu } from "./FileFormatMenu.jsx";

/** Downloads `GET path` with `params` and the chosen `format` and `delimiter`. */
export const DownloadMenu = ({ label = "Download", path, params, ...buttonProps }) => (
    <FileFormatMenu
        label={label}
        onSelect={formatParams => downloadFile(path, { ...params, ...formatParams })}
        {...buttonProps}
    />
);
