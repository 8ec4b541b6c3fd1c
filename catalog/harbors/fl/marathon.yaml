name: Marathon

waterways:
  hawk-channel:
    name: Hawk Channel, off Marathon
    type: nearshore
    point: [24.67, -81.08]
    zones: [GMZ043, GMZ044]
    windStations: [SMKF1, LONF1]
    waveStations: []
    shelterFactor: 1
  bayside:
    name: Bayside, off Marathon
    type: bay
    point: [24.76, -81.08]
    zones: [GMZ032, GMZ035]
    windStations: [SMKF1, LONF1, VCAF1]
    waveStations: []
    shelterFactor: 1

launches:
  fl-marathon-33rd-street-ramp:
    name: Marathon 33rd Street Ramp
    kind: ramp
    address: Marathon, FL 33050
    position: [24.714, -81.096]
    waterways: [bayside, hawk-channel]
  fl-bahia-honda-state-park:
    name: Bahia Honda State Park
    kind: ramp
    address: Big Pine Key, FL 33043
    position: [24.657, -81.278]
    waterways: [bayside, hawk-channel]
  fl-boot-key-harbor-city-marina:
    name: Boot Key Harbor City Marina
    kind: marina
    address: Marathon, FL 33050
    position: [24.709, -81.091]
    waterways: [hawk-channel, bayside]
