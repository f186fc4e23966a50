// Stands in for stylesheets, which only Metro compiles.
export {};
