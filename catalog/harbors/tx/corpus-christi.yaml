name: Corpus Christi, Port Aransas and Rockport

waterways:
  nearshore:
    name: Gulf, off Aransas Pass
    type: nearshore
    point: [27.8, -97.0]
    zones: [GMZ250, GMZ255]
    windStations: [ANPT2, MIST2]
    waveStations: ['42092']
    shelterFactor: 1
  bay:
    name: Corpus Christi Bay
    type: bay
    point: [27.78, -97.28]
    zones: [GMZ232]
    windStations: [ANPT2, LQAT2, PACT2]
    waveStations: []
    shelterFactor: 1
  aransas-bay:
    name: Aransas and Redfish Bays
    type: bay
    point: [27.99, -97.0]
    zones: [GMZ236]
    windStations: [ANPT2, RCPT2]
    waveStations: []
    shelterFactor: 1
  laguna-madre:
    name: Upper Laguna Madre
    type: bay
    point: [27.56, -97.29]
    zones: [GMZ231, GMZ232]
    windStations: [IRDT2, PACT2]
    waveStations: []
    shelterFactor: 1

launches:
  tx-port-aransas-harbor-ramp:
    name: Port Aransas Harbor Ramp
    kind: ramp
    address: Port Aransas, TX 78373
    position: [27.838, -97.066]
    waterways: [aransas-bay, bay, nearshore]
  tx-conn-brown-harbor:
    name: Conn Brown Harbor
    kind: ramp
    address: Aransas Pass, TX 78336
    position: [27.9, -97.136]
    waterways: [aransas-bay, bay, nearshore]
  tx-rockport-beach-ramp:
    name: Rockport Beach Ramp
    kind: ramp
    address: Rockport, TX 78382
    position: [28.031, -97.039]
    waterways: [aransas-bay]
  tx-bird-island-basin:
    name: Bird Island Basin
    kind: ramp
    address: Corpus Christi, TX 78418
    position: [27.473, -97.31]
    waterways: [laguna-madre]
    tideStation: '8775792'
  tx-packery-channel-ramp:
    name: Packery Channel Ramp
    kind: ramp
    address: Corpus Christi, TX 78418
    position: [27.618, -97.212]
    waterways: [laguna-madre, bay]
  tx-corpus-christi-marina:
    name: Corpus Christi Marina
    kind: marina
    address: Corpus Christi, TX 78401
    position: [27.794, -97.39]
    waterways: [bay]
  tx-cove-harbor-ramp:
    name: Cove Harbor Ramp
    kind: ramp
    address: Rockport, TX 78382
    position: [27.99, -97.079]
    waterways: [aransas-bay]
