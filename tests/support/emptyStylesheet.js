// Jest has no CSS loader; Metro and Vite compile the real stylesheet.
module.exports = {};
