name: Juneau

waterways:
  auke-bay:
    name: Auke Bay and Favorite Channel
    type: bay
    point: [58.38, -134.79]
    zones: [PKZ031, PKZ013]
    windStations: [PTLA2, PRTA2]
    waveStations: []
    shelterFactor: 1
  stephens-passage:
    name: Stephens Passage
    type: bay
    point: [58.17, -134.22]
    zones: [PKZ031]
    windStations: [MRNA2, PAXA2]
    waveStations: []
    shelterFactor: 1
  gastineau:
    name: Gastineau Channel
    type: bay
    point: [58.27, -134.37]
    zones: [PKZ031]
    windStations: [MRNA2, AJXA2]
    wavesFrom: stephens-passage
    shelterFactor: 0.7

launches:
  ak-statter-harbor-ramp:
    name: Statter Harbor Ramp
    kind: ramp
    address: Juneau, AK 99801
    position: [58.385, -134.646]
    waterways: [auke-bay]
  ak-douglas-harbor-ramp:
    name: Douglas Harbor Ramp
    kind: ramp
    address: Douglas, AK 99824
    position: [58.276, -134.39]
    waterways: [gastineau, stephens-passage]
  ak-amalga-harbor-ramp:
    name: Amalga Harbor Ramp
    kind: ramp
    address: Juneau, AK 99801
    position: [58.491, -134.787]
    waterways: [auke-bay]
  ak-aurora-harbor:
    name: Aurora Harbor
    kind: marina
    address: Juneau, AK 99801
    position: [58.306, -134.436]
    waterways: [gastineau, stephens-passage]
