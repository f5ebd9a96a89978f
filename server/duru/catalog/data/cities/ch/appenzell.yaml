id: appenzell
name: Appenzell
nameKo: 아펜첼
localName: Appenzell
country: CH
area: alps
lat: 47.331
lng: 9.4093
timezone: Europe/Zurich
rank: 250
nights: {min: 0, usual: 1, max: 3}
bestMonths: [6, 7, 8, 9, 10]
suits: [solo, couple, family]
tastes: [villages, nature, food]
scene: alpine-village
palette: spring
description:
  en: Painted houses and pungent cheese come from these rolling pastures. Above them, an inn is built into a cliff.
  ko: 초록 언덕 사이 색색의 집과 진한 치즈의 고장이에요. 에벤알프에는 절벽에 붙은 산장이 있어요.
activities:
  - {en: Ebenalp, ko: 에벤알프}
  - {en: Seealpsee, ko: 제알프 호수}
nearby:
  - {name: St. Gallen, nameKo: 장크트갈렌, lat: 47.4245, lng: 9.3767, travelMinutes: 40}
passInfo:
  mainStation: Appenzell
  passes: [eurailGlobal, swissTravel]
  reservations:
    en: Regional trains serve the station and need no reservation.
    ko: 지역 열차가 다니는 역이라 예약 없이 타요.
connections:
  - id: zurich-appenzell-train
    mode: train
    operatorId: appenzeller-bahnen
    calls: {zurich: 0, appenzell: 108}
    fareEur: 40
    isPassCovered: true
    changeAt: [Gossau SG]
    isApproximate: true
places:
  - id: ebenalp
    name: Ebenalp
    nameKo: 에벤알프
    kind: ride
    lat: 47.28417
    lng: 9.41083
    visitMinutes: 180
    isExcursion: true
    description: {en: "A cable car to pastures and paragliders", ko: "케이블카로 오르는 초원 전망대"}
  - id: wildkirchli
    name: Wildkirchli
    nameKo: 빌트키르힐리
    kind: landmark
    lat: 47.28444
    lng: 9.41499
    visitMinutes: 60
    description: {en: "Caves lead to the cliffside Aescher inn", ko: "동굴을 지나면 절벽의 애셔 산장"}
  - id: seealpsee
    name: Seealpsee
    nameKo: 제알프 호수
    kind: nature
    lat: 47.26889
    lng: 9.4
    visitMinutes: 180
    isExcursion: true
    description: {en: "An hour's climb to a lake among cows", ko: "소 떼가 노니는 산속 호수"}
  - id: santis
    name: Säntis
    nameKo: 젠티스
    kind: ride
    lat: 47.24917
    lng: 9.34333
    visitMinutes: 240
    isExcursion: true
    description: {en: "Six countries from the summit", ko: "여섯 나라가 보이는 정상"}
  - id: hoher-kasten
    name: Hoher Kasten
    nameKo: 호어 카스텐
    kind: ride
    lat: 47.28356
    lng: 9.48539
    visitMinutes: 180
    isExcursion: true
    description: {en: "A revolving restaurant over the Rhine valley", ko: "라인 계곡 위의 회전 식당"}
  - id: hauptgasse
    name: Hauptgasse
    nameKo: 하우프트 골목
    kind: shoppingStreet
    lat: 47.331
    lng: 9.409
    visitMinutes: 45
    description: {en: "Cheese, bells and honey cake", ko: "치즈와 소 방울을 파는 색색의 거리"}
