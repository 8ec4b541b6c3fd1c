name: Naples and Marco Island

waterways:
  nearshore:
    name: Gulf, off Gordon Pass
    type: nearshore
    point: [26.09, -81.85]
    zones: [GMZ656]
    windStations: []
    waveStations: []
    shelterFactor: 1
  naples-bay:
    name: Naples Bay
    type: river
    point: [26.12, -81.79]
    zones: [GMZ656]
    windStations: []
    wavesFrom: nearshore
    shelterFactor: 0.3
  marco-nearshore:
    name: Gulf, off Marco Island
    type: nearshore
    point: [25.94, -81.79]
    zones: [GMZ656]
    windStations: []
    waveStations: []
    shelterFactor: 1
  marco-river:
    name: Marco River
    type: river
    point: [25.968, -81.715]
    zones: [GMZ656]
    windStations: []
    wavesFrom: marco-nearshore
    shelterFactor: 0.3
  caxambas:
    name: Caxambas and Gullivan Bays
    type: bay
    point: [25.9, -81.66]
    zones: [GMZ656]
    windStations: []
    wavesFrom: marco-nearshore
    shelterFactor: 0.7

launches:
  fl-naples-landing:
    name: Naples Landing
    kind: ramp
    address: Naples, FL 34102
    position: [26.136, -81.793]
    waterways: [naples-bay, nearshore]
  fl-bayview-park:
    name: Bayview Park
    kind: ramp
    address: Naples, FL 34112
    position: [26.103, -81.785]
    waterways: [naples-bay, nearshore]
  fl-collier-boulevard-boating-park:
    name: Collier Boulevard Boating Park
    kind: ramp
    address: Naples, FL 34114
    position: [25.98, -81.703]
    waterways: [marco-river, marco-nearshore]
  fl-caxambas-park:
    name: Caxambas Park
    kind: ramp
    address: Marco Island, FL 34145
    position: [25.913, -81.717]
    waterways: [caxambas, marco-nearshore]
  fl-goodland-boating-park:
    name: Goodland Boating Park
    kind: ramp
    address: Goodland, FL 34140
    position: [25.921, -81.646]
    waterways: [caxambas, marco-river, marco-nearshore]
  fl-naples-city-dock:
    name: Naples City Dock
    kind: marina
    address: Naples, FL 34102
    position: [26.132, -81.793]
    waterways: [naples-bay, nearshore]
