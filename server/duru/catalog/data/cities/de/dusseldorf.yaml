id: dusseldorf
name: Düsseldorf
nameKo: 뒤셀도르프
localName: Düsseldorf
aliases: [Duesseldorf]
country: DE
area: central
lat: 51.2254
lng: 6.7763
timezone: Europe/Berlin
rank: 150
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 9, 12]
suits: [solo, couple, friends]
tastes: [shopping, nightlife, art, food]
scene: river-city
palette: sunset
description:
  en: Fashion houses line a canal, and breweries pack the old town. Korean and Japanese kitchens cluster by the station.
  ko: 운하를 따라 명품 거리가, 구시가엔 양조장이 모여 있어요. 역 근처엔 한식당도 많아요.
activities:
  - {en: Altbier pubs, ko: 알트비어 골목}
  - {en: Königsallee, ko: 쾨니히스알레}
  - {en: MedienHafen, ko: 메디엔하펜}
nearby:
  - {name: Cologne, nameKo: 쾰른, lat: 50.9384, lng: 6.9599, travelMinutes: 25}
  - {name: Essen, nameKo: 에센, lat: 51.4556, lng: 7.0116, travelMinutes: 30}
passInfo:
  mainStation: Düsseldorf Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: ICE trains need no reservation; Eurostar to Brussels and Paris does.
    ko: ICE는 예약 없이 타고 브뤼셀·파리행 유로스타는 예약이 필요해요.
  benefits:
    en: The pass covers the S-Bahn, but not the U-Bahn, trams or buses.
    ko: 패스로 S반은 탈 수 있고 U반과 트램, 버스는 탈 수 없어요.
connections:
  - id: dusseldorf-stuttgart-train
    mode: train
    operatorId: db
    service: ICE
    calls: {dusseldorf: 0, stuttgart: 147}
    fareEur: 65
    isPassCovered: true
  - id: amsterdam-dusseldorf-train
    mode: train
    operatorId: db
    service: ICE
    calls: {amsterdam: 0, dusseldorf: 136}
    fareEur: 40
    isPassCovered: true
places:
  - id: rhine-tower
    name: Rhine Tower
    nameKo: 라인 타워
    kind: viewpoint
    lat: 51.21778
    lng: 6.76167
    visitMinutes: 45
    description: {en: "Slanted windows 168 m over the river", ko: "168m 높이에서 보는 라인강"}
  - id: medienhafen
    name: MedienHafen
    nameKo: 메디엔하펜
    kind: district
    lat: 51.2162
    lng: 6.75771
    visitMinutes: 60
    description: {en: "Gehry's leaning offices on the old docks", ko: "프랭크 게리의 건물이 선 옛 항구"}
  - id: k20
    name: K20
    nameKo: K20 미술관
    kind: gallery
    lat: 51.22862
    lng: 6.77593
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Klee, Picasso and Pollock", ko: "클레와 피카소, 폴록"}
  - id: kunstpalast
    name: Kunstpalast
    nameKo: 쿤스트팔라스트
    kind: gallery
    lat: 51.2343
    lng: 6.77333
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Rubens, and a great glass collection", ko: "루벤스와 유리 공예 컬렉션"}
  - id: benrath-palace
    name: Benrath Palace
    nameKo: 벤라트 궁전
    kind: palace
    lat: 51.16103
    lng: 6.87057
    visitMinutes: 90
    description: {en: "A pink rococo villa with long ponds", ko: "연못가의 분홍 로코코 궁전"}
  - id: uerige
    name: Uerige
    nameKo: 위리게
    kind: bar
    lat: 51.22498
    lng: 6.77218
    visitMinutes: 60
    description: {en: "Bitter Altbier from the barrel", ko: "나무통에서 따르는 알트비어"}
  - id: brauerei-im-fuchschen
    name: Brauerei im Füchschen
    nameKo: 퓍스헨 양조장
    kind: restaurant
    lat: 51.22953
    lng: 6.77522
    visitMinutes: 75
    description: {en: "House Altbier with pork knuckle", ko: "직접 빚은 알트비어와 학세"}
  - id: konigsallee
    name: Königsallee
    nameKo: 쾨니히스알레
    kind: shoppingStreet
    lat: 51.22306
    lng: 6.77917
    visitMinutes: 60
    closedOn: [sun]
    description: {en: "Luxury shops along a canal", ko: "운하를 따라 이어지는 명품 거리"}
  - id: carlsplatz
    name: Carlsplatz
    nameKo: 카를스플라츠 시장
    kind: market
    lat: 51.2234
    lng: 6.77359
    visitMinutes: 45
    closedOn: [sun]
    description: {en: "A covered market for lunch and spices", ko: "점심 먹기 좋은 지붕 덮인 시장"}
