import AccountScreen from "./AccountScreen.js";
import DeleteAccountScreen from "./DeleteAccountScreen.js";
import LicencesScreen from "./LicencesScreen.js";
import PaywallScreen from "./PaywallScreen.js";

export const routes = [
  { name: "Account", component: AccountScreen },
  { name: "Paywall", component: PaywallScreen },
  { name: "Licences", component: LicencesScreen },
  { name: "DeleteAccount", component: DeleteAccountScreen },
];
