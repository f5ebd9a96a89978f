id: saint-emilion
name: Saint-Émilion
nameKo: 생테밀리옹
localName: Saint-Émilion
aliases: [Saint-Emilion, 생떼밀리옹]
country: FR
area: western
lat: 44.8937
lng: -0.1556
timezone: Europe/Paris
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 10]
suits: [couple, friends]
tastes: [food, villages, history]
scene: vineyard
palette: sunset
description:
  en: A limestone village sits in a sea of famous vines. Its church was hollowed out of the rock.
  ko: 이름난 포도밭 한가운데 자리한 돌 마을이에요. 바위를 통째로 파낸 교회가 있어요.
activities:
  - {en: Winery tour, ko: 와이너리 투어}
  - {en: Monolithic church, ko: 암굴 교회}
nearby:
  - {name: Pomerol, nameKo: 포므롤, lat: 44.932, lng: -0.199, travelMinutes: 10}
  - {name: Bordeaux, nameKo: 보르도, lat: 44.8412, lng: -0.574, travelMinutes: 35}
