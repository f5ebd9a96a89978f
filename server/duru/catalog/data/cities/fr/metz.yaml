id: metz
name: Metz
nameKo: 메스
localName: Metz
aliases: [메츠]
country: FR
area: western
lat: 49.1193
lng: 6.1757
timezone: Europe/Paris
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9, 12]
suits: [solo, couple]
tastes: [art, history]
scene: river-city
palette: autumn
description:
  en: A yellow stone cathedral is more glass than wall, some of it Chagall's. The Pompidou has a branch here.
  ko: 샤갈의 스테인드글라스가 빛나는 대성당이 있어요. 퐁피두 센터 분관도 만날 수 있어요.
activities:
  - {en: Cathedral glass, ko: 대성당}
  - {en: Centre Pompidou-Metz, ko: 퐁피두 메스}
  - {en: Moselle walk, ko: 모젤 강변}
nearby:
  - {name: Nancy, nameKo: 낭시, lat: 48.6936, lng: 6.1832, travelMinutes: 38}
  - {name: Luxembourg, nameKo: 룩셈부르크, lat: 49.6116, lng: 6.1319, travelMinutes: 50}
passInfo:
  mainStation: Metz-Ville
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: TGV INOUI needs a seat reservation; most TER trains do not. OUIGO does not take passes.
    ko: TGV INOUI는 좌석 예약이 필요하고 TER은 대부분 예약 없이 타요. OUIGO는 패스로 탈 수 없어요.
connections:
  - id: paris-luxembourg-tgv-inoui
    mode: train
    operatorId: sncf
    service: TGV INOUI
    calls: {paris: 0, metz: 84, luxembourg: 133}
    fareEur: 70
    isPassCovered: true
    reservationEur: 10
    isApproximate: true
  - id: nancy-luxembourg-ter
    mode: train
    operatorId: sncf
    service: TER
    calls: {nancy: 0, metz: 38, luxembourg: 92}
    fareEur: 27
    isPassCovered: true
    isApproximate: true
  - id: metz-strasbourg-ter
    mode: train
    operatorId: sncf
    service: TER
    calls: {metz: 0, strasbourg: 85}
    fareEur: 29
    isPassCovered: true
    isApproximate: true
places:
  - id: metz-cathedral
    name: Metz Cathedral
    nameKo: 메스 대성당
    kind: church
    lat: 49.12028
    lng: 6.17556
    visitMinutes: 45
    description: {en: "6,500 square metres of stained glass", ko: "6,500㎡의 스테인드글라스"}
  - id: centre-pompidou-metz
    name: Centre Pompidou-Metz
    nameKo: 퐁피두 메스
    kind: gallery
    lat: 49.10806
    lng: 6.18
    visitMinutes: 120
    closedOn: [tue]
    description: {en: "Modern art under Shigeru Ban's woven roof", ko: "반 시게루의 모자 지붕 미술관"}
  - id: temple-neuf
    name: Temple Neuf
    nameKo: 탕플 뇌프
    kind: church
    lat: 49.12058
    lng: 6.17186
    visitMinutes: 20
    description: {en: "A dark church on the tip of an island", ko: "강 가운데 섬 끝의 교회"}
  - id: germans-gate
    name: Germans' Gate
    nameKo: 독일인의 문
    kind: landmark
    lat: 49.11785
    lng: 6.1856
    visitMinutes: 30
    description: {en: "A castle that is also a bridge", ko: "다리를 겸한 중세 성문"}
  - id: derriere
    name: Derrière
    kind: restaurant
    lat: 49.11678
    lng: 6.17791
    visitMinutes: 75
    description: {en: "A tiny dining room behind the kitchen", ko: "주방 뒤에 숨은 아주 작은 식당"}
  - id: covered-market
    name: Covered Market
    nameKo: 메스 실내 시장
    kind: market
    lat: 49.1195
    lng: 6.1744
    visitMinutes: 30
    closedOn: [mon, sun]
    description: {en: "Mirabelle plums beside the cathedral", ko: "대성당 옆의 미라벨 자두"}
