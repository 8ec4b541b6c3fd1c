name: Seward

waterways:
  resurrection-bay:
    name: Resurrection Bay
    type: bay
    point: [60.0, -149.37]
    zones: [PKZ714]
    windStations: [PILA2]
    waveStations: []
    shelterFactor: 1
  gulf:
    name: Gulf of Alaska, off Pilot Rock
    type: nearshore
    point: [59.72, -149.35]
    zones: [PKZ715]
    windStations: [PILA2]
    waveStations: []
    shelterFactor: 1

launches:
  ak-seward-harbor-ramp:
    name: Seward Harbor Ramp
    kind: ramp
    address: Seward, AK 99664
    position: [60.119, -149.435]
    waterways: [resurrection-bay, gulf]
  ak-seward-boat-harbor:
    name: Seward Boat Harbor
    kind: marina
    address: Seward, AK 99664
    position: [60.118, -149.435]
    waterways: [resurrection-bay, gulf]
