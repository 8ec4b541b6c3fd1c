name: Tampa Bay

waterways:
  nearshore:
    name: Gulf, off Egmont Key
    type: nearshore
    point: [27.61, -82.82]
    zones: [GMZ853]
    windStations: ['42013', CWBF1, MTBF1]
    waveStations: ['42098']
    shelterFactor: 1
  lower:
    name: Lower Tampa Bay
    type: bay
    point: [27.62, -82.66]
    zones: [GMZ830]
    windStations: [MTBF1, SAPF1]
    wavesFrom: nearshore
    shelterFactor: 0.7
  middle:
    name: Tampa Bay, off St. Petersburg
    type: bay
    point: [27.77, -82.56]
    zones: [GMZ830]
    windStations: [MTBF1, SAPF1, OPTF1]
    wavesFrom: nearshore
    shelterFactor: 0.7
  old:
    name: Old Tampa Bay
    type: bay
    point: [27.91, -82.59]
    zones: [GMZ830]
    windStations: [OPTF1, MTBF1]
    wavesFrom: nearshore
    shelterFactor: 0.7
  hillsborough:
    name: Hillsborough Bay
    type: bay
    point: [27.87, -82.45]
    zones: [GMZ830]
    windStations: [OPTF1, MTBF1, SKCF1]
    wavesFrom: nearshore
    shelterFactor: 0.7
  boca-ciega:
    name: Boca Ciega Bay
    type: bay
    point: [27.72, -82.71]
    zones: [GMZ830, GMZ853]
    windStations: [MTBF1, SAPF1]
    wavesFrom: nearshore
    shelterFactor: 0.7

launches:
  fl-fort-de-soto-ramp:
    name: Fort De Soto Ramp
    kind: ramp
    address: Tierra Verde, FL 33715
    position: [27.646, -82.718]
    waterways: [lower, boca-ciega, nearshore]
  fl-maximo-park:
    name: Maximo Park
    kind: ramp
    address: St. Petersburg, FL 33711
    position: [27.712, -82.683]
    waterways: [boca-ciega, lower, nearshore]
  fl-demens-landing:
    name: Demens Landing
    kind: ramp
    address: St. Petersburg, FL 33701
    position: [27.771, -82.628]
    waterways: [middle, lower]
  fl-gandy-ramp:
    name: Gandy Ramp
    kind: ramp
    address: Tampa, FL 33611
    position: [27.892, -82.533]
    waterways: [old, middle]
  fl-davis-islands-ramp:
    name: Davis Islands Ramp
    kind: ramp
    address: Tampa, FL 33606
    position: [27.911, -82.446]
    waterways: [hillsborough, middle]
  fl-ballast-point-park:
    name: Ballast Point Park
    kind: ramp
    address: Tampa, FL 33611
    position: [27.89, -82.481]
    waterways: [hillsborough, middle]
  fl-eg-simmons-park:
    name: E.G. Simmons Park
    kind: ramp
    address: Ruskin, FL 33570
    position: [27.746, -82.473]
    waterways: [middle, lower]
  fl-st-petersburg-municipal-marina:
    name: St. Petersburg Municipal Marina
    kind: marina
    address: St. Petersburg, FL 33701
    position: [27.77, -82.629]
    waterways: [middle, lower]
  fl-gulfport-municipal-marina:
    name: Gulfport Municipal Marina
    kind: marina
    address: Gulfport, FL 33707
    position: [27.74, -82.696]
    waterways: [boca-ciega, lower, nearshore]
