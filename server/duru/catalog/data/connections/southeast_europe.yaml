- id: ljubljana-zagreb-train
  mode: train
  operatorId: sz
  service: EuroCity
  calls: {ljubljana: 0, zagreb: 141}
  fareEur: 12
  isPassCovered: true

- id: ljubljana-bled-bus
  mode: bus
  operatorId: arriva-slovenia
  calls: {ljubljana: 0, bled: 62}
  fareEur: 6
  isApproximate: true

- id: zagreb-bled-bus
  mode: bus
  operatorId: flixbus
  calls: {zagreb: 0, ljubljana: 135, bled: 195}
  fareEur: 20
  isApproximate: true

- id: salzburg-bled-bus
  mode: bus
  operatorId: flixbus
  calls: {salzburg: 0, bled: 205}
  fareEur: 28
  isApproximate: true

- id: venice-bled-bus
  mode: bus
  operatorId: flixbus
  calls: {venice: 0, bled: 255}
  fareEur: 25
  isApproximate: true

- id: zagreb-split-train
  mode: train
  operatorId: hzpp
  service: InterCity
  calls: {zagreb: 0, split: 400}
  fareEur: 20
  isPassCovered: true
  reservationEur: 1
  isApproximate: true

- id: zagreb-split-bus
  mode: bus
  operatorId: arriva-croatia
  calls: {zagreb: 0, split: 300}
  fareEur: 25
  isApproximate: true

- id: zagreb-zadar-bus-via-plitvice-lakes
  mode: bus
  operatorId: arriva-croatia
  calls: {zagreb: 0, plitvice-lakes: 135, zadar: 265}
  fareEur: 32
  isApproximate: true

- id: plitvice-lakes-split-bus
  mode: bus
  operatorId: arriva-croatia
  calls: {plitvice-lakes: 0, split: 240}
  fareEur: 28
  isApproximate: true

- id: split-dubrovnik-bus
  mode: bus
  operatorId: arriva-croatia
  calls: {split: 0, dubrovnik: 255}
  fareEur: 25
  isApproximate: true

- id: zagreb-dubrovnik-bus
  mode: bus
  operatorId: arriva-croatia
  calls: {zagreb: 0, dubrovnik: 520}
  fareEur: 45
  isApproximate: true

- id: sofia-istanbul-bus-via-plovdiv
  mode: bus
  operatorId: flixbus
  calls: {sofia: 0, plovdiv: 120, istanbul: 510}
  fareEur: 30
  isApproximate: true

- id: istanbul-cappadocia-night-bus
  mode: bus
  operatorId: metro-turizm
  calls: {istanbul: 0, cappadocia: 660}
  fareEur: 30
  isOvernight: true
  isApproximate: true
