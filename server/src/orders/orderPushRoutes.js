import { receiveOrder } from "./receiveOrder.js";

// A 200-line order is about 45 KB.
const MAX_ORDER_BYTES = 256 * 1024;

export const registerOrderPushRoutes = async app => {
    app.post("/orders", { bodyLimit: MAX_ORDER_BYTES }, async request =>
        receiveOrder(app.database, request.phone, request.body),
    );
};
