- id: berlin-hamburg-train
  mode: train
  operatorId: db
  service: ICE
  calls: {berlin: 0, hamburg: 108}
  fareEur: 45
  isPassCovered: true
  isApproximate: true

- id: berlin-munich-train
  mode: train
  operatorId: db
  service: ICE Sprinter
  calls: {berlin: 0, nuremberg: 168, munich: 238}
  fareEur: 85
  isPassCovered: true
  isApproximate: true

- id: berlin-munich-train-via-nuremberg
  mode: train
  operatorId: db
  service: ICE
  calls: {berlin: 0, nuremberg: 200, munich: 270}
  fareEur: 85
  isPassCovered: true
  isApproximate: true

- id: berlin-frankfurt-train
  mode: train
  operatorId: db
  service: ICE Sprinter
  calls: {berlin: 0, frankfurt: 236}
  fareEur: 80
  isPassCovered: true
  isApproximate: true

- id: dresden-frankfurt-train
  mode: train
  operatorId: db
  service: ICE
  calls: {dresden: 0, frankfurt: 258}
  fareEur: 61
  isPassCovered: true

- id: berlin-cologne-train
  mode: train
  operatorId: db
  service: ICE
  calls: {berlin: 0, cologne: 258}
  fareEur: 68
  isPassCovered: true

- id: berlin-stuttgart-train
  mode: train
  operatorId: db
  service: ICE
  calls: {berlin: 0, frankfurt: 240, stuttgart: 325}
  fareEur: 90
  isPassCovered: true

- id: hamburg-munich-train
  mode: train
  operatorId: db
  service: ICE
  calls: {hamburg: 0, nuremberg: 260, munich: 335}
  fareEur: 85
  isPassCovered: true

- id: hamburg-zurich-train
  mode: train
  operatorId: db
  service: ICE
  calls: {hamburg: 0, frankfurt: 216, basel: 392, zurich: 456}
  fareEur: 110
  isPassCovered: true
  isApproximate: true

- id: hamburg-stuttgart-train
  mode: train
  operatorId: db
  service: ICE
  calls: {hamburg: 0, frankfurt: 216, stuttgart: 306}
  fareEur: 85
  isPassCovered: true

- id: hamburg-cologne-train
  mode: train
  operatorId: db
  service: ICE
  calls: {hamburg: 0, cologne: 243}
  fareEur: 65
  isPassCovered: true

- id: hamburg-cologne-db
  mode: train
  operatorId: db
  service: ICE Sprinter
  calls: {hamburg: 0, cologne: 218}
  fareEur: 65
  isPassCovered: true
  isApproximate: true

- id: hamburg-berlin-train
  mode: train
  operatorId: db
  service: ICE
  calls: {hamburg: 0, berlin: 108}
  fareEur: 31
  isPassCovered: true
  isApproximate: true

- id: cologne-munich-train
  mode: train
  operatorId: db
  service: ICE
  calls: {cologne: 0, frankfurt: 64, nuremberg: 192, munich: 260}
  fareEur: 66
  isPassCovered: true

- id: cologne-munich-train-via-stuttgart
  mode: train
  operatorId: db
  service: ICE
  calls: {cologne: 0, stuttgart: 130, munich: 250}
  fareEur: 78
  isPassCovered: true
  isApproximate: true

- id: cologne-basel-train
  mode: train
  operatorId: db
  service: ICE
  calls: {cologne: 0, basel: 230}
  fareEur: 85
  isPassCovered: true
  isApproximate: true

- id: frankfurt-munich-train
  mode: train
  operatorId: db
  service: ICE
  calls: {frankfurt: 0, stuttgart: 77, munich: 198}
  fareEur: 60
  isPassCovered: true

- id: cologne-stuttgart-train
  mode: train
  operatorId: db
  service: InterCity
  calls: {cologne: 0, heidelberg: 162, stuttgart: 203}
  fareEur: 55
  isPassCovered: true
  isApproximate: true

- id: frankfurt-munich-train-via-heidelberg
  mode: train
  operatorId: db
  service: InterCity
  calls: {frankfurt: 0, heidelberg: 52, stuttgart: 93, munich: 232}
  fareEur: 70
  isPassCovered: true
  isApproximate: true

- id: cologne-heidelberg-train
  mode: train
  operatorId: db
  service: ICE and S-Bahn
  calls: {cologne: 0, heidelberg: 118}
  fareEur: 55
  isPassCovered: true
  changeAt: [Mannheim]
  isApproximate: true

- id: stuttgart-nuremberg-train
  mode: train
  operatorId: db
  service: InterCity
  calls: {stuttgart: 0, nuremberg: 130}
  fareEur: 35
  isPassCovered: true
  isApproximate: true

- id: dresden-nuremberg-train
  mode: train
  operatorId: db
  service: ICE
  calls: {dresden: 0, nuremberg: 195}
  fareEur: 55
  isPassCovered: true
  changeAt: [Leipzig]

- id: dresden-munich-train
  mode: train
  operatorId: db
  service: ICE
  calls: {dresden: 0, munich: 270}
  fareEur: 70
  isPassCovered: true
  changeAt: [Leipzig]

- id: munich-fussen-train
  mode: train
  operatorId: db
  service: Regionalbahn
  calls: {munich: 0, fussen: 122}
  fareEur: 30
  isPassCovered: true
  isApproximate: true

- id: stuttgart-fussen-train
  mode: train
  operatorId: db
  service: ICE and Regionalbahn
  calls: {stuttgart: 0, fussen: 215}
  fareEur: 45
  isPassCovered: true
  changeAt: [Augsburg]
  isApproximate: true

- id: nuremberg-rothenburg-ob-der-tauber-train
  mode: train
  operatorId: db
  service: Regionalbahn
  calls: {nuremberg: 0, rothenburg-ob-der-tauber: 75}
  fareEur: 22
  isPassCovered: true
  changeAt: [Ansbach, Steinach]
  isApproximate: true

- id: frankfurt-rothenburg-ob-der-tauber-train
  mode: train
  operatorId: db
  service: ICE and Regionalbahn
  calls: {frankfurt: 0, rothenburg-ob-der-tauber: 150}
  fareEur: 45
  isPassCovered: true
  changeAt: [Würzburg, Steinach]
  isApproximate: true

- id: munich-rothenburg-ob-der-tauber-train
  mode: train
  operatorId: db
  service: ICE and Regionalbahn
  calls: {munich: 0, rothenburg-ob-der-tauber: 160}
  fareEur: 45
  isPassCovered: true
  changeAt: [Treuchtlingen, Steinach]
  isApproximate: true

- id: stuttgart-rothenburg-ob-der-tauber-train
  mode: train
  operatorId: db
  service: InterCity and Regionalbahn
  calls: {stuttgart: 0, rothenburg-ob-der-tauber: 155}
  fareEur: 38
  isPassCovered: true
  changeAt: [Ansbach, Steinach]
  isApproximate: true

- id: munich-innsbruck-train
  mode: train
  operatorId: db
  service: Regionalbahn
  calls: {munich: 0, innsbruck: 168}
  fareEur: 28
  isPassCovered: true
  isApproximate: true

- id: fussen-innsbruck-train
  mode: train
  operatorId: db
  service: Regionalbahn and bus
  calls: {fussen: 0, innsbruck: 185}
  fareEur: 32
  isPassCovered: true
  changeAt: [Reutte, Garmisch-Partenkirchen]
  isApproximate: true

- id: heidelberg-strasbourg-train
  mode: train
  operatorId: db
  service: ICE and S-Bahn
  calls: {heidelberg: 0, strasbourg: 95}
  fareEur: 35
  isPassCovered: true
  changeAt: [Karlsruhe]
  isApproximate: true

- id: frankfurt-vienna-train
  mode: train
  operatorId: db
  service: ICE
  calls: {frankfurt: 0, nuremberg: 126, vienna: 382}
  fareEur: 95
  isPassCovered: true

- id: berlin-vienna-train
  mode: train
  operatorId: db
  service: ICE
  calls: {berlin: 0, nuremberg: 185, vienna: 460}
  fareEur: 100
  isPassCovered: true

- id: frankfurt-interlaken-train
  mode: train
  operatorId: db
  service: ICE
  calls: {frankfurt: 0, basel: 172, bern: 240, interlaken: 298}
  fareEur: 110
  isPassCovered: true

- id: munich-zurich-train
  mode: train
  operatorId: db
  service: EuroCity Express
  calls: {munich: 0, zurich: 212}
  fareEur: 55
  isPassCovered: true
  isApproximate: true

- id: stuttgart-zurich-train
  mode: train
  operatorId: db
  service: InterCity
  calls: {stuttgart: 0, zurich: 178}
  fareEur: 45
  isPassCovered: true
  isApproximate: true

- id: hamburg-copenhagen-train
  mode: train
  operatorId: dsb
  service: EuroCity
  calls: {hamburg: 0, copenhagen: 280}
  fareEur: 60
  isPassCovered: true
  reservationEur: 5.5

- id: berlin-copenhagen-train
  mode: train
  operatorId: db
  service: ICE and EuroCity
  calls: {berlin: 0, copenhagen: 430}
  fareEur: 80
  isPassCovered: true
  reservationEur: 5.5
  changeAt: [Hamburg]
  isApproximate: true

- id: berlin-dresden-bus
  mode: bus
  operatorId: flixbus
  calls: {berlin: 0, dresden: 135}
  fareEur: 20
  isApproximate: true

- id: nuremberg-prague-bus
  mode: bus
  operatorId: flixbus
  calls: {nuremberg: 0, prague: 215}
  fareEur: 22
  isApproximate: true

- id: munich-prague-bus
  mode: bus
  operatorId: flixbus
  calls: {munich: 0, prague: 280}
  fareEur: 25
  isApproximate: true

- id: munich-zagreb-bus
  mode: bus
  operatorId: flixbus
  calls: {munich: 0, ljubljana: 315, zagreb: 450}
  fareEur: 28
  isApproximate: true

- id: stuttgart-basel-train
  mode: train
  operatorId: db
  service: InterCity and ICE
  calls: {stuttgart: 0, basel: 160}
  fareEur: 50
  isPassCovered: true
  changeAt: [Karlsruhe]
  isApproximate: true
