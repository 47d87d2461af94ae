/** A made-up company, for the public pages and for invoices. */
export const sampleCompany = {
  COMPANY_NAME: "Example Stays Private Limited",
  COMPANY_ADDRESS: "1 Example Road, Banjara Hills, Hyderabad, Telangana 500034",
  COMPANY_CIN: "U00000TS2026PTC000000",
  COMPANY_GSTINS: "36AAACE0000A1ZV, 36AAACE0000A1C6",
  COMPANY_SIGNATORY: "Nikhil Rao",
  SUPPORT_LANDLINE: "040 0000 0001",
  SUPPORT_MOBILE: "+91 00000 00001",
  GRIEVANCE_OFFICER: "Lata Iyer",
  GRIEVANCE_DESIGNATION: "Head of guest care",
  GRIEVANCE_EMAIL: "grievance@example.com",
  GRIEVANCE_LANDLINE: "040 0000 0002",
  GRIEVANCE_MOBILE: "+91 00000 00002",
};
