name: Key Largo

waterways:
  hawk-channel:
    name: Hawk Channel, off Key Largo
    type: nearshore
    point: [25.06, -80.39]
    zones: [GMZ042]
    windStations: []
    waveStations: []
    shelterFactor: 1
  florida-bay:
    name: Florida Bay and Blackwater Sound
    type: bay
    point: [25.16, -80.42]
    zones: [GMZ031]
    windStations: [WRBF1, LONF1]
    waveStations: []
    shelterFactor: 1

launches:
  fl-john-pennekamp-state-park:
    name: John Pennekamp State Park
    kind: ramp
    address: Key Largo, FL 33037
    position: [25.124, -80.407]
    waterways: [hawk-channel, florida-bay]
    tideStation: '8723651'
  fl-harry-harris-park:
    name: Harry Harris Park
    kind: ramp
    address: Tavernier, FL 33070
    position: [25.024, -80.494]
    waterways: [hawk-channel, florida-bay]
