// Outside production the macros keep each English message in the code, so Jest needs no catalogue.
exports.messages = {};
