name: Key West

waterways:
  hawk-channel:
    name: Hawk Channel, off Key West
    type: nearshore
    point: [24.51, -81.77]
    zones: [GMZ044]
    windStations: [SANF1, KYWF1]
    waveStations: ['42095']
    shelterFactor: 1
  gulf:
    name: Gulf side, off Key West
    type: bay
    point: [24.61, -81.82]
    zones: [GMZ035]
    windStations: [SANF1, KYWF1]
    waveStations: []
    shelterFactor: 1

launches:
  fl-garrison-bight-ramp:
    name: Garrison Bight Ramp
    kind: ramp
    address: Key West, FL 33040
    position: [24.56, -81.785]
    waterways: [gulf, hawk-channel]
    tideStation: '8724580'
  fl-stock-island-ramp:
    name: Stock Island Ramp
    kind: ramp
    address: Key West, FL 33040
    position: [24.575, -81.732]
    waterways: [gulf, hawk-channel]
  fl-key-west-bight-marina:
    name: Key West Bight Marina
    kind: marina
    address: Key West, FL 33040
    position: [24.562, -81.801]
    waterways: [gulf, hawk-channel]
  fl-conch-harbor-marina:
    name: Conch Harbor Marina
    kind: marina
    address: Key West, FL 33040
    position: [24.563, -81.8]
    waterways: [gulf, hawk-channel]
