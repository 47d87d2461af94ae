import { bullets, contact, link } from "./page";
import type { PublicPage } from "./page";
import { howRankingWorks } from "./ranking";

export const aboutPage: PublicPage = {
  title: "About Amrai",
  summary:
    "Amrai means a mango grove. It is where families and friends book a whole farmhouse in India, for a night, a weekend or a day's celebration.",
  sections: [
    {
      heading: "What we do",
      blocks: [
        "Amrai is a marketplace. Each place belongs to its owner, who sets its prices and rules and hosts you. We show what is free, take your payment, and pay the owner after your stay.",
        link("Pricing and fees", "/pricing"),
      ],
    },
    {
      heading: "What “verified” means",
      blocks: [
        bullets(
          "Our staff have read the owner's PAN, government ID and bank details.",
          "They have read the listing, and read it again whenever its name, description, location or photos change.",
          "Where a page says that we checked the place, they have also seen a bill, tax receipt, deed or lease that names the owner and its address.",
          "Only a guest who completed a stay there can review it.",
        ),
        "We don't visit the places, search their titles or check their licences.",
      ],
    },
    howRankingWorks,
    { heading: "Who runs it", blocks: [contact("company"), link("Contact us", "/contact")] },
  ],
};
