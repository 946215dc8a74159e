import { hash, randomBytes } from "node:crypto";
import argon2 from "@node-rs/argon2";

const TOKEN_BYTE_COUNT = 32;

export const generateToken = () => randomBytes(TOKEN_BYTE_COUNT).toString("base64url");

export const hashToken = token => hash("sha256", token, "buffer");

/** Hashes a PIN or password with Argon2id. */
export const hashSecret = secret => argon2.hash(secret);

const DUMMY_HASH = argon2.hashSync(generateToken());

/** Takes the same time without a `secretHash`, so that timing does not reveal which logins exist. */
export const verifySecret = (secretHash, secret) => argon2.verify(secretHash ?? DUMMY_HASH, secret);
