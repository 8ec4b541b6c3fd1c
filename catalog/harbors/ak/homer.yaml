name: Homer

waterways:
  kachemak-bay:
    name: Kachemak Bay
    type: bay
    point: [59.57, -151.42]
    zones: [PKZ741]
    windStations: [HMSA2, HMRA2]
    waveStations: []
    shelterFactor: 1
  cook-inlet:
    name: Lower Cook Inlet
    type: nearshore
    point: [59.6, -151.98]
    zones: [PKZ742]
    windStations: [FILA2, APXA2]
    waveStations: ['46108']
    shelterFactor: 1

launches:
  ak-homer-harbor-ramp:
    name: Homer Harbor Ramp
    kind: ramp
    address: Homer, AK 99603
    position: [59.607, -151.431]
    waterways: [kachemak-bay, cook-inlet]
  ak-homer-boat-harbor:
    name: Homer Boat Harbor
    kind: marina
    address: Homer, AK 99603
    position: [59.604, -151.424]
    waterways: [kachemak-bay, cook-inlet]
