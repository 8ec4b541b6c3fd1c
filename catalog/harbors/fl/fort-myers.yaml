name: Fort Myers and Sanibel

waterways:
  nearshore:
    name: Gulf, off Fort Myers Beach
    type: nearshore
    point: [26.4, -82.0]
    zones: [GMZ856]
    windStations: []
    waveStations: []
    shelterFactor: 1
  san-carlos-bay:
    name: San Carlos Bay
    type: bay
    point: [26.48, -82.05]
    zones: [GMZ836, GMZ856]
    windStations: []
    wavesFrom: nearshore
    shelterFactor: 0.7
  pine-island-sound:
    name: Pine Island Sound
    type: bay
    point: [26.58, -82.17]
    zones: [GMZ836]
    windStations: []
    wavesFrom: nearshore
    shelterFactor: 0.7
  caloosahatchee:
    name: Caloosahatchee River
    type: bay
    point: [26.53, -81.97]
    zones: [GMZ836, GMZ856]
    windStations: []
    wavesFrom: nearshore
    shelterFactor: 0.7
  matlacha-pass:
    name: Matlacha Pass
    type: bay
    point: [26.62, -82.065]
    zones: [GMZ836]
    windStations: []
    wavesFrom: nearshore
    shelterFactor: 0.7

launches:
  fl-punta-rassa-ramp:
    name: Punta Rassa Ramp
    kind: ramp
    address: Fort Myers, FL 33908
    position: [26.485, -82.01]
    waterways: [san-carlos-bay, pine-island-sound, caloosahatchee, nearshore]
  fl-cape-coral-yacht-club-ramp:
    name: Cape Coral Yacht Club Ramp
    kind: ramp
    address: Cape Coral, FL 33904
    position: [26.542, -81.952]
    waterways: [caloosahatchee, san-carlos-bay, nearshore]
  fl-horton-park:
    name: Horton Park
    kind: ramp
    address: Cape Coral, FL 33990
    position: [26.607, -81.913]
    waterways: [caloosahatchee, san-carlos-bay]
  fl-matlacha-park:
    name: Matlacha Park
    kind: ramp
    address: Matlacha, FL 33993
    position: [26.627, -82.07]
    waterways: [matlacha-pass, san-carlos-bay]
  fl-pineland-marina:
    name: Pineland Marina
    kind: marina
    address: Bokeelia, FL 33922
    position: [26.663, -82.154]
    waterways: [pine-island-sound]
  fl-moss-marina:
    name: Moss Marina
    kind: marina
    address: Fort Myers Beach, FL 33931
    position: [26.456, -81.956]
    waterways: [san-carlos-bay, nearshore]
