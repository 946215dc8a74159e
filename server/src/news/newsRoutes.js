import { newsCreateSchema, newsUpdateSchema } from "@sambang/domain/schemas/news";
import { parseInput } from "@sambang/domain/validation";
import { changeMasterData } from "../http/changeMasterData.js";
import { listQuerySchema, parseIdParameter } from "../http/requestInput.js";
import { insertNews, listNews, updateNews } from "./newsQueries.js";

export const registerNewsRoutes = async app => {
    app.get("/news", async request => {
        const query = parseInput(listQuerySchema, request.query);
        return listNews(app.database, request.distributor.id, query);
    });

    app.post("/news", async (request, reply) => {
        const values = parseInput(newsCreateSchema, request.body);
        reply.code(201);
        return changeMasterData(request, change => insertNews(change, values));
    });

    app.patch("/news/:id", async request => {
        const id = parseIdParameter(request);
        const values = parseInput(newsUpdateSchema, request.body);
        return changeMasterData(request, change => updateNews(change, id, values));
    });
};
