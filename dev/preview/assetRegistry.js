// The asset registry of the web platform. Metro's generated asset modules import it.
module.exports = require('react-native-web/dist/modules/AssetRegistry');
