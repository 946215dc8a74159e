import { receiveOrder } from "./receiveOrder.js";

export const registerOrderPushRoutes = async app => {
    app.post("/orders", async request => receiveOrder(app.database, request.phone, request.body));
};
