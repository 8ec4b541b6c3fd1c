name: Islamorada

waterways:
  hawk-channel:
    name: Hawk Channel, off Islamorada
    type: nearshore
    point: [24.89, -80.61]
    zones: [GMZ042]
    windStations: [SMKF1, LONF1]
    waveStations: []
    shelterFactor: 1
  florida-bay:
    name: Florida Bay, off Islamorada
    type: bay
    point: [24.96, -80.67]
    zones: [GMZ031]
    windStations: [WRBF1, LONF1]
    waveStations: []
    shelterFactor: 1

launches:
  fl-founders-park:
    name: Founders Park
    kind: ramp
    address: Islamorada, FL 33036
    position: [24.965, -80.569]
    waterways: [florida-bay, hawk-channel]
  fl-bud-n-marys-marina:
    name: Bud N' Mary's Marina
    kind: marina
    address: Islamorada, FL 33036
    position: [24.898, -80.658]
    waterways: [hawk-channel, florida-bay]
  fl-plantation-yacht-harbor:
    name: Plantation Yacht Harbor
    kind: marina
    address: Islamorada, FL 33036
    position: [24.965, -80.568]
    waterways: [florida-bay, hawk-channel]
