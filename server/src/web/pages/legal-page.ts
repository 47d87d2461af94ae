import { agreements } from "@amrai/core/agreements";
import type { Agreement } from "@amrai/core/agreements";
import { getCompany } from "@amrai/core/contract/agreements";
import type { Company } from "@amrai/core/contract/agreements";
import { inLanguage } from "@amrai/core/language";
import { contactFacts } from "@amrai/core/pages/contact";
import type { Block, Fact, PublicPage } from "@amrai/core/pages/page";
import { formatDate } from "@amrai/core/wording";
import { readCompany } from "../../features/agreements/company";
import { html } from "../html";
import type { Page, Visit } from "./page";
import { breadcrumbs, footer, homeButton, siteBar } from "./parts";

export function legalPage(visit: Visit, path: string, page: PublicPage): Page {
  const { title, summary, agreement, sections } = page;
  const company = visit.handOver(getCompany, {}, readCompany(visit.deps));
  const edition = agreement && inLanguage("en", () => describeEdition(agreement));
  return {
    title,
    description: summary,
    path,
    structuredData: [breadcrumbs(visit, [{ name: title, path }])],
    body: html`${siteBar()}
      <header class="column readable titled">
        ${homeButton}
        <h1 class="heading" lang="en-IN">${title}</h1>
      </header>
      <main>
        <article class="column readable legal" lang="en-IN">
          <section>
            <p class="medium">${summary}</p>
            ${edition && html`<p class="small muted">${edition}</p>`}
          </section>
          ${sections.map(
            ({ heading, blocks }) =>
              html`<section>
                <h2 class="heading">${heading}</h2>
                ${blocks.map((block) => drawBlock(block, company))}
              </section>`,
          )}
        </article>
        ${footer(visit)}
      </main>`,
  };
}

// Not translated: the legal pages are in English.
function describeEdition(agreement: Agreement) {
  const { version, since } = agreements[agreement];
  return `Version ${version} · ${formatDate(since)}`;
}

function drawBlock(block: Block, company: Company) {
  if (typeof block === "string") return html`<p>${block}</p>`;
  switch (block.kind) {
    case "list": {
      const items = block.items.map((item) => html`<li>${item}</li>`);
      return block.numbered
        ? html`<ol>
            ${items}
          </ol>`
        : html`<ul>
            ${items}
          </ul>`;
    }
    case "card":
      return html`<section class="box">
        <h3 class="strong">${block.title}</h3>
        ${block.paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}
      </section>`;
    case "figures":
      return drawFacts(block.rows);
    case "link":
      return html`<a class="label onward" href="${block.path}">${block.label}</a>`;
    case "contact":
      return drawFacts(contactFacts(company, block.of));
  }
}

const drawFacts = (facts: Fact[]) =>
  html`<dl class="box">
    ${facts.map(
      ({ label, value, href }) =>
        html`<dt class="muted">${label}</dt>
          <dd class="medium">${href ? html`<a href="${href}">${value}</a>` : value}</dd>`,
    )}
  </dl>`;
