import { PIN_LENGTH } from "@sambang/domain/limits";
import { customAlphabet } from "nanoid";
import { api } from "../../Api/client.js";

export const generatePin = customAlphabet("0123456789", PIN_LENGTH);

/** Returns `pin`, because the server stores only its hash and cannot return it. */
export const savePin = async (salesperson, pin) => {
    await api.put(`/salespeople/${salesperson.id}/pin`, { pin });
    return pin;
};
