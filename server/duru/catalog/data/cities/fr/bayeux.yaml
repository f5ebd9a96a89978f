id: bayeux
name: Bayeux
nameKo: 바이외
localName: Bayeux
aliases: [바이유]
country: FR
area: western
lat: 49.2764
lng: -0.703
timezone: Europe/Paris
rank: 350
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, family]
tastes: [history]
scene: cathedral
palette: spring
description:
  en: A medieval town that the war left whole. The D-Day beaches are a short drive north.
  ko: 전쟁을 비껴간 중세 도시예요. 노르망디 상륙 작전 해변을 둘러보는 거점이에요.
activities:
  - {en: D-Day beaches, ko: 상륙 작전 해변}
  - {en: Cathedral, ko: 대성당}
  - {en: Old watermills, ko: 물레방아 골목}
nearby:
  - {name: Omaha Beach, nameKo: 오마하 해변, lat: 49.3689, lng: -0.8686, travelMinutes: 30}
  - {name: Arromanches, nameKo: 아로망슈, lat: 49.3397, lng: -0.6222, travelMinutes: 20}
  - {name: Caen, nameKo: 캉, lat: 49.1859, lng: -0.3591, travelMinutes: 17}
passInfo:
  mainStation: Bayeux
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Nomad Krono trains to and from Paris need a reservation; local trains do not.
    ko: 파리를 오가는 노마드 크로노 열차는 예약이 필요하고 완행열차는 그냥 타요.
connections:
  - id: paris-bayeux-nomad
    mode: train
    operatorId: sncf
    service: Nomad
    calls: {paris: 0, bayeux: 138}
    fareEur: 38
    isPassCovered: true
    reservationEur: 2
    isApproximate: true
  - id: rouen-bayeux-nomad
    mode: train
    operatorId: sncf
    service: Nomad
    calls: {rouen: 0, bayeux: 135}
    fareEur: 32
    isPassCovered: true
    changeAt: [Caen]
    isApproximate: true
  - id: deauville-bayeux-nomad
    mode: train
    operatorId: sncf
    service: Nomad
    calls: {deauville: 0, bayeux: 100}
    fareEur: 18
    isPassCovered: true
    changeAt: [Lisieux]
    isApproximate: true
  - id: bayeux-mont-saint-michel-nomad
    mode: train
    operatorId: sncf
    service: Nomad
    calls: {bayeux: 0, mont-saint-michel: 145}
    fareEur: 29
    isPassCovered: true
    changeAt: [Pontorson]
    isApproximate: true
places:
  - id: bayeux-cathedral
    name: Bayeux Cathedral
    nameKo: 바이외 대성당
    kind: church
    lat: 49.27556
    lng: -0.70333
    visitMinutes: 45
    description: {en: "Consecrated before William the Conqueror", ko: "정복왕 윌리엄 시대의 성당"}
  - id: normandy-american-cemetery
    name: Normandy American Cemetery
    nameKo: 노르망디 미군 묘지
    kind: landmark
    lat: 49.36
    lng: -0.8575
    visitMinutes: 210
    isExcursion: true
    description: {en: "White crosses above Omaha Beach", ko: "오마하 해변 위의 하얀 십자가"}
  - id: battle-of-normandy-museum
    name: Battle of Normandy Museum
    nameKo: 노르망디 전투 박물관
    localName: Musée Mémorial de la Bataille de Normandie
    kind: museum
    lat: 49.2735
    lng: -0.7115
    visitMinutes: 90
    description: {en: "The summer of 1944, day by day", ko: "1944년 여름의 전투 기록"}
  - id: bayeux-war-cemetery
    name: Bayeux War Cemetery
    nameKo: 바이외 전쟁 묘지
    kind: landmark
    lat: 49.27361
    lng: -0.71444
    visitMinutes: 30
    description: {en: "The largest Commonwealth cemetery of that war", ko: "영연방 전사자들의 묘역"}
  - id: mahb
    name: MAHB
    nameKo: 바롱 제라르 박물관
    kind: museum
    lat: 49.2762
    lng: -0.7037
    visitMinutes: 60
    description: {en: "Lace and porcelain in the bishop's palace", ko: "주교관의 레이스와 도자기"}
  - id: la-rapiere
    name: La Rapière
    kind: restaurant
    lat: 49.27634
    lng: -0.69922
    visitMinutes: 75
    description: {en: "Seasonal dishes in a 15th-century house", ko: "15세기 가옥에서 먹는 제철 요리"}
  - id: rue-saint-jean
    name: Rue Saint-Jean
    nameKo: 생장 거리
    kind: shoppingStreet
    lat: 49.2774
    lng: -0.7
    visitMinutes: 30
    description: {en: "Cider and biscuit shops on a car-free street", ko: "시드르와 과자 가게가 있는 보행자 거리"}
