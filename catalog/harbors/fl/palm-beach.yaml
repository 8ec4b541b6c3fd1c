name: Jupiter and the Palm Beaches

waterways:
  nearshore:
    name: Atlantic, off Lake Worth Inlet
    type: nearshore
    point: [26.77, -80.0]
    zones: [AMZ650]
    windStations: [LKWF1]
    waveStations: []
    shelterFactor: 1
  lake-worth:
    name: Lake Worth Lagoon
    type: icw
    point: [26.79, -80.045]
    zones: [AMZ650]
    windStations: [LKWF1]
    wavesFrom: nearshore
    shelterFactor: 0.5
  jupiter-nearshore:
    name: Atlantic, off Jupiter Inlet
    type: nearshore
    point: [26.94, -80.03]
    zones: [AMZ650, AMZ555]
    windStations: [LKWF1]
    waveStations: ['41114']
    shelterFactor: 1
  jupiter-icw:
    name: ICW at Jupiter
    type: icw
    point: [26.935, -80.083]
    zones: [AMZ650, AMZ555]
    windStations: [LKWF1]
    wavesFrom: jupiter-nearshore
    shelterFactor: 0.3
  loxahatchee:
    name: Loxahatchee River
    type: river
    point: [26.948, -80.1]
    zones: [AMZ650, AMZ555]
    windStations: [LKWF1]
    wavesFrom: jupiter-nearshore
    shelterFactor: 0.3
  boynton-nearshore:
    name: Atlantic, off Boynton Inlet
    type: nearshore
    point: [26.545, -80.01]
    zones: [AMZ650]
    windStations: [LKWF1]
    waveStations: []
    shelterFactor: 1
  south-lake-worth:
    name: South Lake Worth Lagoon
    type: icw
    point: [26.56, -80.047]
    zones: [AMZ650]
    windStations: [LKWF1]
    wavesFrom: boynton-nearshore
    shelterFactor: 0.3

launches:
  fl-phil-foster-park:
    name: Phil Foster Park
    kind: ramp
    address: Riviera Beach, FL 33404
    position: [26.784, -80.042]
    waterways: [lake-worth, nearshore]
  fl-currie-park:
    name: Currie Park
    kind: ramp
    address: West Palm Beach, FL 33407
    position: [26.736, -80.05]
    waterways: [lake-worth, nearshore]
  fl-burt-reynolds-park:
    name: Burt Reynolds Park
    kind: ramp
    address: Jupiter, FL 33477
    position: [26.942, -80.084]
    waterways: [jupiter-icw, loxahatchee, jupiter-nearshore]
    tideStation: '8722499'
  fl-harvey-oyer-park:
    name: Harvey Oyer Park
    kind: ramp
    address: Boynton Beach, FL 33435
    position: [26.547, -80.053]
    waterways: [south-lake-worth, boynton-nearshore]
  fl-lantana-sportsmans-park:
    name: Lantana Sportsman's Park
    kind: ramp
    address: Lantana, FL 33462
    position: [26.584, -80.047]
    waterways: [south-lake-worth, boynton-nearshore]
  fl-riviera-beach-marina:
    name: Riviera Beach Marina
    kind: marina
    address: Riviera Beach, FL 33404
    position: [26.773, -80.051]
    waterways: [lake-worth, nearshore]
  fl-sailfish-marina:
    name: Sailfish Marina
    kind: marina
    address: Palm Beach Shores, FL 33404
    position: [26.777, -80.04]
    waterways: [lake-worth, nearshore]
  fl-lake-park-harbor-marina:
    name: Lake Park Harbor Marina
    kind: marina
    address: Lake Park, FL 33403
    position: [26.794, -80.052]
    waterways: [lake-worth, nearshore]
