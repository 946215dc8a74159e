import { adCreateSchema, adUpdateSchema } from "@sambang/domain/schemas/ad";
import { parseInput } from "@sambang/domain/validation";
import { changeMasterData } from "../http/changeMasterData.js";
import { listQuerySchema, parseIdParameter } from "../http/requestInput.js";
import { insertAd, listAds, updateAd } from "./adQueries.js";

export const registerAdRoutes = async app => {
    app.get("/ads", async request => {
        const query = parseInput(listQuerySchema, request.query);
        return listAds(app.database, request.distributor.id, query);
    });

    app.post("/ads", async (request, reply) => {
        const values = parseInput(adCreateSchema, request.body);
        reply.code(201);
        return changeMasterData(request, change => insertAd(change, values));
    });

    app.patch("/ads/:id", async request => {
        const id = parseIdParameter(request);
        const values = parseInput(adUpdateSchema, request.body);
        return changeMasterData(request, change => updateAd(change, id, values));
    });
};
