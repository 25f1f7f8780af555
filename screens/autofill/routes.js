import { SHEET_ROUTE } from "../../components/SheetFrame.js";
import AutofillSheet from "./AutofillSheet.js";

export const routes = [{ name: "Autofill", component: AutofillSheet, options: SHEET_ROUTE }];
