module.exports = require("@amrai/app/metro.config");
