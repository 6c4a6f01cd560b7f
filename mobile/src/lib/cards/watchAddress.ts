// A phone gets a card's link through app/+native-intent.ts.
export {};
