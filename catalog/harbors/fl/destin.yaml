name: Destin and Fort Walton Beach

waterways:
  nearshore:
    name: Gulf, off East Pass
    type: nearshore
    point: [30.35, -86.51]
    zones: [GMZ655]
    windStations: []
    waveStations: []
    shelterFactor: 1
  bay:
    name: Choctawhatchee Bay
    type: bay
    point: [30.44, -86.5]
    zones: [GMZ635, GMZ636, GMZ634]
    windStations: []
    wavesFrom: nearshore
    shelterFactor: 0.7
  narrows:
    name: The Narrows
    type: icw
    point: [30.402, -86.62]
    zones: [GMZ635, GMZ634]
    windStations: []
    wavesFrom: nearshore
    shelterFactor: 0.3

launches:
  fl-joes-bayou-ramp:
    name: Joe's Bayou Ramp
    kind: ramp
    address: Destin, FL 32541
    position: [30.411, -86.491]
    waterways: [bay, nearshore]
  fl-liza-jackson-park:
    name: Liza Jackson Park
    kind: ramp
    address: Fort Walton Beach, FL 32548
    position: [30.406, -86.638]
    waterways: [narrows, bay, nearshore]
  fl-marler-park:
    name: Marler Park
    kind: ramp
    address: Fort Walton Beach, FL 32548
    position: [30.4, -86.593]
    waterways: [bay, narrows, nearshore]
