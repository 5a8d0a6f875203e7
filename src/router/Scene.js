/** What every page is wrapped in. A phone needs nothing around it. */
export const Scene = ({ children }) => children;
