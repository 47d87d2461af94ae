import { AsyncLocalStorage } from "node:async_hooks";
import { inLanguage, languages, setLanguageScope } from "@amrai/core/language";
import type { Language } from "@amrai/core/language";
import { addCatalogues } from "@amrai/core/translate";
import { catalogues as hindi } from "@amrai/core/translations/hi/server-words";
import type { FastifyInstance, FastifyRequest } from "fastify";
import Negotiator from "negotiator";

declare module "fastify" {
  interface FastifyContextConfig {
    /** The desk is in English, and so is all that it logs, files and sends to banks. */
    isForStaff?: boolean;
  }
}

addCatalogues("hi", hindi);

export const readers = new AsyncLocalStorage<Language>();
const current = () => readers.getStore() ?? "en";

// Node follows every promise from the first `run` onward, so English alone never starts that.
setLanguageScope({
  current,
  run: (language, work) => (language === current() ? work() : readers.run(language, work)),
});

/** Whatever a request words, however deep in its work, is in the language that it asked for. */
export function answerInReadersLanguage(http: FastifyInstance) {
  http.addHook("onRequest", (request, reply, done) => {
    reply.header("vary", "accept-language");
    const language = languageOf(request);
    inLanguage(language && request.routeOptions.config.isForStaff ? "en" : language, done);
  });
}

export const languageOf = (request: FastifyRequest) =>
  request.headers["accept-language"]
    ? (new Negotiator(request).language(languages) as Language | undefined)
    : undefined;
