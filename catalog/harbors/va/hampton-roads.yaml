name: Hampton Roads and Virginia Beach

waterways:
  bay:
    name: Lower Chesapeake Bay
    type: bay
    point: [37.03, -76.17]
    zones: [ANZ632, ANZ634]
    windStations: [CHBV2, CHYV2, '44072']
    waveStations: ['44087', '44072']
    shelterFactor: 1
  nearshore:
    name: Atlantic, off Virginia Beach
    type: nearshore
    point: [36.85, -75.92]
    zones: [ANZ656]
    windStations: [CHYV2, CHBV2]
    waveStations: ['44099']
    shelterFactor: 1
  roads:
    name: Hampton Roads
    type: bay
    point: [36.96, -76.36]
    zones: [ANZ639, ANZ632]
    windStations: [WDSV2, DOMV2]
    waveStations: []
    shelterFactor: 1
  lynnhaven:
    name: Lynnhaven River
    type: river
    point: [36.895, -76.085]
    zones: [ANZ634]
    windStations: [CHYV2, CHBV2]
    wavesFrom: bay
    shelterFactor: 0.3

launches:
  va-lynnhaven-ramp:
    name: Lynnhaven Ramp
    kind: ramp
    address: Virginia Beach, VA 23455
    position: [36.907, -76.095]
    waterways: [lynnhaven, bay, nearshore]
  va-owl-creek-ramp:
    name: Owl Creek Ramp
    kind: ramp
    address: Virginia Beach, VA 23451
    position: [36.823, -75.982]
    waterways: [nearshore]
  va-willoughby-ramp:
    name: Willoughby Ramp
    kind: ramp
    address: Norfolk, VA 23503
    position: [36.965, -76.288]
    waterways: [roads, bay]
  va-dandy-point-ramp:
    name: Dandy Point Ramp
    kind: ramp
    address: Hampton, VA 23664
    position: [37.096, -76.295]
    waterways: [bay]
  va-old-point-comfort-marina:
    name: Old Point Comfort Marina
    kind: marina
    address: Fort Monroe, VA 23651
    position: [37.005, -76.314]
    waterways: [roads, bay]
