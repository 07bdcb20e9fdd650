import lesson from './books/lesson';
import portfolio from './books/portfolio';
import recipeBook from './books/recipeBook';
import storybook from './books/storybook';
import travelJournal from './books/travelJournal';
import yearbook from './books/yearbook';
import birthdayParty from './posters/birthdayParty';
import brunchMenu from './posters/brunchMenu';
import flowerMarket from './posters/flowerMarket';
import gardenQuote from './posters/gardenQuote';
import jazzNight from './posters/jazzNight';
import newCollection from './posters/newCollection';
import photoExhibition from './posters/photoExhibition';
import photoQuote from './posters/photoQuote';
import potteryClass from './posters/potteryClass';
import runClubStory from './posters/runClubStory';
import saveTheDateStory from './posters/saveTheDateStory';
import scienceFair from './posters/scienceFair';
import streetFoodMenu from './posters/streetFoodMenu';
import weekendSale from './posters/weekendSale';
import autumnWalk from './scrapbooks/autumnWalk';
import babyArrival from './scrapbooks/babyArrival';
import beachDay from './scrapbooks/beachDay';
import bestFriends from './scrapbooks/bestFriends';
import concertNight from './scrapbooks/concertNight';
import familyAlbum from './scrapbooks/familyAlbum';
import petProfile from './scrapbooks/petProfile';
import picnic from './scrapbooks/picnic';
import roadTrip from './scrapbooks/roadTrip';
import schoolStart from './scrapbooks/schoolStart';
import visionBoard from './scrapbooks/visionBoard';

/** In gallery order. */
export default [
  jazzNight,
  flowerMarket,
  weekendSale,
  birthdayParty,
  photoExhibition,
  gardenQuote,
  scienceFair,
  brunchMenu,
  runClubStory,
  newCollection,
  potteryClass,
  streetFoodMenu,
  saveTheDateStory,
  photoQuote,
  beachDay,
  bestFriends,
  roadTrip,
  babyArrival,
  concertNight,
  autumnWalk,
  petProfile,
  schoolStart,
  picnic,
  familyAlbum,
  visionBoard,
  travelJournal,
  recipeBook,
  yearbook,
  storybook,
  portfolio,
  lesson,
];
