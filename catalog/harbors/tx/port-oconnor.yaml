name: Port O'Connor

waterways:
  nearshore:
    name: Gulf, off the Matagorda jetties
    type: nearshore
    point: [28.38, -96.3]
    zones: [GMZ350, GMZ255]
    windStations: [MBET2]
    waveStations: []
    shelterFactor: 1
  matagorda-bay:
    name: Matagorda Bay
    type: bay
    point: [28.49, -96.37]
    zones: [GMZ330]
    windStations: [MBET2, PCNT2]
    waveStations: []
    shelterFactor: 1
  espiritu-santo:
    name: Espiritu Santo Bay
    type: bay
    point: [28.36, -96.5]
    zones: [GMZ237]
    windStations: [MBET2, SDRT2]
    waveStations: []
    shelterFactor: 1

launches:
  tx-froggies-ramp:
    name: Froggie's Ramp
    kind: ramp
    address: Port O'Connor, TX 77982
    position: [28.432, -96.433]
    waterways: [espiritu-santo, matagorda-bay, nearshore]
