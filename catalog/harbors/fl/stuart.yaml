name: Stuart

waterways:
  nearshore:
    name: Atlantic, off St. Lucie Inlet
    type: nearshore
    point: [27.17, -80.11]
    zones: [AMZ555]
    windStations: ['41068']
    waveStations: ['41114']
    shelterFactor: 1
  st-lucie:
    name: St. Lucie River
    type: river
    point: [27.19, -80.205]
    zones: [AMZ555]
    windStations: ['41068']
    wavesFrom: nearshore
    shelterFactor: 0.5
  indian-river:
    name: Indian River at Jensen Beach
    type: bay
    point: [27.23, -80.2]
    zones: [AMZ555]
    windStations: ['41068']
    wavesFrom: nearshore
    shelterFactor: 0.7

launches:
  fl-sandsprit-park:
    name: Sandsprit Park
    kind: ramp
    address: Stuart, FL 34997
    position: [27.162, -80.194]
    waterways: [st-lucie, indian-river, nearshore]
  fl-jensen-beach-causeway:
    name: Jensen Beach Causeway
    kind: ramp
    address: Jensen Beach, FL 34957
    position: [27.252, -80.223]
    waterways: [indian-river, st-lucie, nearshore]
  fl-shepard-park:
    name: Shepard Park
    kind: ramp
    address: Stuart, FL 34994
    position: [27.197, -80.258]
    waterways: [st-lucie, indian-river, nearshore]
  fl-pirates-cove-marina:
    name: Pirate's Cove Marina
    kind: marina
    address: Stuart, FL 34997
    position: [27.15, -80.196]
    waterways: [st-lucie, indian-river, nearshore]
  fl-sunset-bay-marina:
    name: Sunset Bay Marina
    kind: marina
    address: Stuart, FL 34994
    position: [27.201, -80.26]
    waterways: [st-lucie, indian-river, nearshore]
