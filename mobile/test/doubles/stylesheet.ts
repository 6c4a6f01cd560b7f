// Metro compiles the style sheet; Jest has no use for it.
export {};
