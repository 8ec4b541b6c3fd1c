name: Orange Beach

waterways:
  nearshore:
    name: Gulf, off Perdido Pass
    type: nearshore
    point: [30.23, -87.56]
    zones: [GMZ650]
    windStations: ['42012', PPTA1]
    waveStations: ['42012']
    shelterFactor: 1
  perdido-bay:
    name: Perdido Bay
    type: bay
    point: [30.33, -87.48]
    zones: [GMZ633]
    windStations: [PPTA1, '42012']
    wavesFrom: nearshore
    shelterFactor: 0.7

launches:
  al-boggy-point-ramp:
    name: Boggy Point Ramp
    kind: ramp
    address: Orange Beach, AL 36561
    position: [30.284, -87.555]
    waterways: [perdido-bay, nearshore]
  al-cotton-bayou-ramp:
    name: Cotton Bayou Ramp
    kind: ramp
    address: Orange Beach, AL 36561
    position: [30.272, -87.583]
    waterways: [perdido-bay, nearshore]
  al-orange-beach-marina:
    name: Orange Beach Marina
    kind: marina
    address: Orange Beach, AL 36561
    position: [30.284, -87.563]
    waterways: [perdido-bay, nearshore]
