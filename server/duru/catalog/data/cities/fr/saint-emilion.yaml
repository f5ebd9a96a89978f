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
places:
  - id: monolithic-church
    name: Monolithic Church
    nameKo: 모놀리트 암굴 교회
    kind: church
    lat: 44.8932
    lng: -0.1564
    visitMinutes: 60
    bookAhead: true
    description: {en: "Carved from one rock; guided visits only", ko: "가이드와 들어가는 바위 속 교회"}
  - id: tour-du-roy
    name: Tour du Roy
    nameKo: 왕의 탑
    kind: viewpoint
    lat: 44.8923
    lng: -0.1575
    visitMinutes: 20
    description: {en: "A square keep over roofs and vines", ko: "마을과 포도밭이 보이는 탑"}
  - id: collegiate-church
    name: Collegiate Church
    nameKo: 참사회 성당
    kind: church
    lat: 44.894
    lng: -0.1572
    visitMinutes: 20
    description: {en: "A calm Gothic cloister", ko: "고요한 고딕 회랑"}
  - id: chateau-franc-mayne
    name: Château Franc Mayne
    nameKo: 샤토 프랑 멘
    kind: landmark
    lat: 44.89957
    lng: -0.17118
    visitMinutes: 75
    bookAhead: true
    description: {en: "Tastings above old limestone quarries", ko: "석회암 동굴이 있는 와이너리"}
  - id: lenvers-du-decor
    name: L'Envers du Décor
    nameKo: 랑베르 뒤 데코르
    kind: restaurant
    lat: 44.8938
    lng: -0.15621
    visitMinutes: 75
    description: {en: "A wine bistro against the church wall", ko: "성당 벽에 붙은 와인 비스트로"}
  - id: rue-guadet
    name: Rue Guadet
    nameKo: 가데 거리
    kind: shoppingStreet
    lat: 44.8943
    lng: -0.155
    visitMinutes: 30
    description: {en: "Wine merchants and the original macarons", ko: "와인 가게와 전통 마카롱"}
