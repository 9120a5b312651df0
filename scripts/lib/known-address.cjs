// Loaded before Expo's CLI, which otherwise probes the network to learn this machine's address.
const lan = require('lan-network');

const address = process.env.LAN_ADDRESS ?? '127.0.0.1';
const network = { iname: 'lan', address, gateway: null, internal: address === '127.0.0.1' };

Object.assign(lan, { lanNetworkSync: () => network, lanNetwork: async () => network });
