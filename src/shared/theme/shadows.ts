/** For controls and panels that float above a map. */
export const floatingShadow = {boxShadow: '0px 2px 10px rgba(10, 17, 22, 0.18)'};
