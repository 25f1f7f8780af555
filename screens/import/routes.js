import AlbumDatesScreen from "./AlbumDatesScreen.js";
import AlbumListScreen from "./AlbumListScreen.js";
import AlbumResultScreen from "./AlbumResultScreen.js";
import AlbumReviewScreen from "./AlbumReviewScreen.js";
import AlbumSummaryScreen from "./AlbumSummaryScreen.js";

export const routes = [
  { name: "AlbumImport", component: AlbumListScreen },
  { name: "AlbumReview", component: AlbumReviewScreen },
  { name: "AlbumDates", component: AlbumDatesScreen },
  { name: "AlbumSummary", component: AlbumSummaryScreen },
  { name: "AlbumResult", component: AlbumResultScreen },
];
