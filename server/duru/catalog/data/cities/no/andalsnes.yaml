id: andalsnes
name: Åndalsnes
nameKo: 온달스네스
localName: Åndalsnes
aliases: [Andalsnes]
country: "NO"
area: northern
lat: 62.5675
lng: 7.687
timezone: Europe/Oslo
rank: 500
nights: {min: 1, usual: 1, max: 2}
bestMonths: [6, 7, 8, 9]
suits: [solo, friends]
tastes: [nature]
scene: fjord
palette: autumn
description:
  en: The Rauma Line ends among Norway's steepest walls. The Trollstigen hairpins start just behind town.
  ko: 라우마 철도가 깎아지른 암벽 사이에서 끝나요. 요정의 길 트롤스티겐이 여기서 시작돼요.
activities:
  - {en: Trollstigen, ko: 트롤스티겐}
  - {en: Rampestreken, ko: 람페스트레켄}
  - {en: Rauma Line, ko: 라우마 철도}
nearby:
  - {name: Molde, nameKo: 몰데, lat: 62.7375, lng: 7.1591, travelMinutes: 80}
connections:
  - id: oslo-andalsnes-rauma-line
    mode: train
    operatorId: sj-nord
    service: Rauma Line
    calls: {oslo: 0, lillehammer: 130, andalsnes: 330}
    fareEur: 80
    isPassCovered: true
    reservationEur: 5
    changeAt: [Dombås]
    isApproximate: true
  - id: trondheim-andalsnes-rauma-line
    mode: train
    operatorId: sj-nord
    service: Rauma Line
    calls: {trondheim: 0, andalsnes: 260}
    fareEur: 60
    isPassCovered: true
    reservationEur: 5
    changeAt: [Dombås]
    isApproximate: true
  - id: andalsnes-alesund-bus
    mode: bus
    operatorId: fram
    calls: {andalsnes: 0, alesund: 130}
    fareEur: 25
    isApproximate: true
  - id: andalsnes-geiranger-bus
    mode: bus
    operatorId: fram
    calls: {andalsnes: 0, geiranger: 180}
    fareEur: 35
    months: [7, 8]
    isApproximate: true
places:
  - id: trollstigen
    name: Trollstigen
    nameKo: 트롤스티겐
    kind: viewpoint
    lat: 62.45694
    lng: 7.67333
    visitMinutes: 180
    isExcursion: true
    description: {en: "Eleven hairpins; check that the road is open", ko: "열한 굽이 고갯길, 개통 확인 필수"}
  - id: rampestreken
    name: Rampestreken
    nameKo: 람페스트레켄
    kind: viewpoint
    lat: 62.5636
    lng: 7.7128
    visitMinutes: 150
    description: {en: "A steel ramp jutting over the valley", ko: "계곡 위로 튀어나온 철제 전망대"}
  - id: troll-wall
    name: Troll Wall
    nameKo: 트롤 벽
    localName: Trollveggen
    kind: viewpoint
    lat: 62.48627
    lng: 7.71889
    visitMinutes: 30
    description: {en: "Europe's tallest vertical rock face", ko: "유럽에서 가장 높은 수직 암벽"}
  - id: stigfossen
    name: Stigfossen
    nameKo: 스티그 폭포
    kind: nature
    lat: 62.45549
    lng: 7.67157
    visitMinutes: 20
    description: {en: "The pass road crosses it on a stone bridge", ko: "고갯길 돌다리 아래의 폭포"}
