name: Anacortes and the San Juan Islands

waterways:
  rosario-strait:
    name: Rosario Strait
    type: bay
    point: [48.48, -122.75]
    zones: [PZZ133, PZZ132]
    windStations: [SISW1, '46088']
    waveStations: []
    shelterFactor: 1
  bellingham-bay:
    name: Bellingham Bay
    type: bay
    point: [48.71, -122.55]
    zones: [PZZ133]
    windStations: [CPMW1, SISW1]
    waveStations: []
    shelterFactor: 1
  san-juan-channel:
    name: San Juan Channel
    type: bay
    point: [48.53, -122.95]
    zones: [PZZ133]
    windStations: ['46088', SISW1]
    waveStations: []
    shelterFactor: 1

launches:
  wa-washington-park-ramp:
    name: Washington Park Ramp
    kind: ramp
    address: Anacortes, WA 98221
    position: [48.5, -122.692]
    waterways: [rosario-strait, san-juan-channel]
  wa-cornet-bay-ramp:
    name: Cornet Bay Ramp
    kind: ramp
    address: Oak Harbor, WA 98277
    position: [48.401, -122.623]
    waterways: [rosario-strait]
  wa-squalicum-harbor-ramp:
    name: Squalicum Harbor Ramp
    kind: ramp
    address: Bellingham, WA 98225
    position: [48.757, -122.495]
    waterways: [bellingham-bay]
  wa-cap-sante-marina:
    name: Cap Sante Marina
    kind: marina
    address: Anacortes, WA 98221
    position: [48.513, -122.607]
    waterways: [rosario-strait, bellingham-bay]
  wa-port-of-friday-harbor:
    name: Port of Friday Harbor
    kind: marina
    address: Friday Harbor, WA 98250
    position: [48.538, -123.015]
    waterways: [san-juan-channel]
