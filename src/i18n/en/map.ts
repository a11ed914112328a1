// English text for the map, locations and directions.
export const map = {} as const;
