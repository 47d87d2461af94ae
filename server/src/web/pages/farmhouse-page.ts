import { getProperty } from "@amrai/core/contract/property-page";
import type { Property } from "@amrai/core/contract/property-page";
import { id } from "@amrai/core/fields";
import { amenityNames } from "@amrai/core/listing";
import { formatRupees } from "@amrai/core/money";
import * as words from "@amrai/core/pages/farmhouse";
import { policyText } from "@amrai/core/refunds";
import { fromPrice } from "@amrai/core/search";
import { t, tParts } from "@amrai/core/translate";
import { validate } from "@amrai/core/validate";
import { howMany } from "@amrai/core/wording";
import { reaches } from "../../features/search/places/cities";
import { readProperty } from "../../features/search/property-page/read-property";
import { notFound } from "../../platform/errors";
import { html } from "../html";
import type { Markup } from "../html";
import { photoAddress } from "../write-page";
import { citiesWithPages, linkTo, placeWithPage } from "./directory";
import type { Page, Visit } from "./page";
import { breadcrumbs, chips, footer, homeButton, picture, rating, siteBar } from "./parts";

const { sectionTitles, shownAtFirst } = words;

export async function farmhousePage(visit: Visit, typedId: string): Promise<Page> {
  const valid = validate(id, typedId);
  if (valid.fields) throw notFound("property");
  const answer = await readProperty(visit.deps, valid.value);
  const property = visit.handOver(getProperty, { params: { id: typedId } }, answer);

  const { name, town, maxGuests, bedrooms } = property;
  const path = `/stays/${property.id}`;
  const price = html`<span>${formatRupees(fromPrice(property))}</span>`;
  const places = placesAround(visit, property).map(linkTo);
  return {
    title: `${name}, ${town}`,
    description: [
      nightlyPrice(property),
      t("up to {count, plural, one {# guest} other {# guests}}", { count: maxGuests }),
      howMany.bedrooms(bedrooms),
    ].join(" · "),
    path,
    photo: property.photos[0],
    structuredData: [
      lodging(visit, property, path),
      breadcrumbs(visit, [...places, { name, path }]),
    ],
    body: html`${siteBar()}
      <header class="column heading titled wide-only">${town}</header>
      <main>
        <div class="farmhouse">
          ${homeButton}${gallery(visit, property)}
          <article>
            ${introduction(property)}${details(property)}${places.length > 0 && chips(places)}
          </article>
          <aside>
            <p>
              <b>${tParts("From {price}", { price })}</b>
              <span class="muted">${t("a night|after a price")}</span>
            </p>
            <span class="button strong" aria-hidden="true">${words.bookingLabel(property)}</span>
            <noscript
              ><p class="small">${t("Turn on JavaScript to see free dates and book.")}</p></noscript
            >
          </aside>
        </div>
        ${footer(visit)}
      </main>`,
  };
}

const nightlyPrice = (property: Property) =>
  t("From {amount} a night", { amount: formatRupees(fromPrice(property)) });

/** The largest city that reaches it, and then its farm belt. */
function placesAround({ gazetteer }: Visit, { approxLat: lat, approxLng: lng, town }: Property) {
  const near = citiesWithPages(gazetteer).find(({ city }) => city && reaches(city, { lat, lng }));
  return [...new Set([near, placeWithPage(gazetteer, town)])].filter(
    (place) => place !== undefined,
  );
}

const gallery = (visit: Visit, { photos, name }: Property) =>
  html`<div class="gallery">
    ${photos.slice(0, 5).map(({ cardUrl }, index) => picture(visit, cardUrl, t("{name}, photo {number}", { name, number: index + 1 }), index === 0))}
  </div>`;

function introduction(property: Property) {
  const { name, description, slots } = property;
  const { kind, size } = words.headlineOf(property);
  const amenities = property.amenities.map((amenity) => amenityNames[amenity]);
  const assurances = Object.values(words.assurancesOf(property));
  const others = amenities.slice(shownAtFirst.amenities);
  return html`<section class="headline">
      <h1 class="title">${name}</h1>
      <p class="medium">${kind}</p>
      <p class="label regular muted">${size}</p>
      ${rating(property)}
    </section>
    ${section(sectionTitles.keyFacts, facts(words.keyFactsOf(property).map(({ text }) => text)))}
    ${
      amenities.length > 0 &&
      section(sectionTitles.amenities, [
        facts(amenities.slice(0, shownAtFirst.amenities)),
        html`${
          others.length > 0 &&
          html`<details class="more">
            <summary class="label">${t("Show all {count}", { count: amenities.length })}</summary>
            ${facts(others)}
          </details>`
        }`,
      ])
    }
    <section>
      <p class="lines">${description}</p>
      ${assurances.map(({ title, subtitle }) => entry(title, subtitle))}
    </section>
    ${
      slots.length > 0 &&
      section(
        sectionTitles.slots,
        slots.map(
          (slot) =>
            html`<div class="box">
              <h3 class="strong">${slot.name}</h3>
              <p class="small muted">${words.slotHours(slot)}<br />${words.describeRoom(slot)}</p>
              <p class="small lines">${words.slotPrices(slot)}</p>
            </div>`,
        ),
      )
    }`;
}

function details(property: Property) {
  const { reviews, addOns, rules, policy } = property;
  const sections: [string, Markup[]][] = [
    [
      sectionTitles.reviews,
      reviews.map(({ guestName, stars, text }) =>
        entry(`${guestName} · ${howMany.stars(stars)}`, text),
      ),
    ],
    [sectionTitles.addOns, addOns.map((addOn) => entry(addOn.name, words.describeAddOn(addOn)))],
    [sectionTitles.whereabouts, [entry(words.describeArea(property), words.addressPromise())]],
    [sectionTitles.rules, [entry(words.describeTimes(property), rules)]],
    [sectionTitles.policy, policyText(policy).map((promise) => html`<p>${promise}</p>`)],
  ];
  return sections.map(([title, entries]) => entries.length > 0 && section(title, entries));
}

const section = (title: string, content: Markup | Markup[]) =>
  html`<section>
    <h2 class="heading">${title}</h2>
    ${content}
  </section>`;

const facts = (texts: string[]) =>
  html`<ul class="facts label regular">
    ${texts.map((text) => html`<li><span>${text}</span></li>`)}
  </ul>`;

const entry = (title: string, text: string) =>
  html`<div>
    <p class="medium">${title}</p>
    <p class="small muted lines">${text}</p>
  </div>`;

/** It names the town, and neither the street nor a position. */
function lodging({ deps: { settings } }: Visit, property: Property, path: string) {
  const { name, description, town, state, ratingAvg, ratingCount } = property;
  return {
    "@type": "LodgingBusiness",
    name,
    description,
    url: settings.PUBLIC_URL + path,
    image: property.photos.map((photo) => photoAddress(settings, photo, "url")),
    address: {
      "@type": "PostalAddress",
      addressLocality: town,
      addressRegion: state,
      addressCountry: "IN",
    },
    priceRange: nightlyPrice(property),
    numberOfRooms: property.bedrooms,
    checkinTime: `${property.checkInTime}:00+05:30`,
    checkoutTime: `${property.checkOutTime}:00+05:30`,
    petsAllowed: property.partyRules?.pets,
    amenityFeature: property.amenities.map((amenity) => ({
      "@type": "LocationFeatureSpecification",
      name: amenityNames[amenity],
      value: true,
    })),
    ...(ratingCount > 0 && {
      aggregateRating: {
        "@type": "AggregateRating",
        ratingValue: ratingAvg.toFixed(1),
        ratingCount,
      },
    }),
  };
}
