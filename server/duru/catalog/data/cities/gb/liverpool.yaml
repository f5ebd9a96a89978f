id: liverpool
name: Liverpool
nameKo: 리버풀
localName: Liverpool
country: GB
area: western
lat: 53.4055
lng: -2.987
timezone: Europe/London
rank: 111
nights: {min: 1, usual: 2, max: 3}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, friends]
tastes: [nightlife, history, art]
scene: harbour
palette: dusk
description:
  en: The Beatles' home port still sings in its cellars. Grand docks and Anfield fill the daytime.
  ko: 비틀스의 노래가 지금도 흐르는 항구 도시예요. 낮에는 앨버트 독과 안필드를 둘러봐요.
activities:
  - {en: Beatles trail, ko: 비틀스 투어}
  - {en: Albert Dock, ko: 앨버트 독}
  - {en: Anfield, ko: 안필드}
nearby:
  - {name: Chester, nameKo: 체스터, lat: 53.1905, lng: -2.8915, travelMinutes: 45}
  - {name: Manchester, nameKo: 맨체스터, lat: 53.4808, lng: -2.2426, travelMinutes: 40}
passInfo:
  mainStation: Liverpool Lime Street
  passes: [eurailGlobal, britRail]
  reservations:
    en: Daytime trains need no reservation; where seats can be reserved, it is free at a station.
    ko: 주간 열차는 예약 없이 타요. 지정석이 있는 열차는 역에서 무료로 예약할 수 있어요.
places:
  - id: royal-albert-dock
    name: Royal Albert Dock
    nameKo: 앨버트 독
    kind: district
    lat: 53.40032
    lng: -2.99264
    visitMinutes: 60
    description: {en: "Red-columned warehouses full of museums", ko: "박물관이 모인 붉은 기둥의 부두"}
  - id: the-beatles-story
    name: The Beatles Story
    nameKo: 비틀스 스토리
    kind: museum
    lat: 53.399
    lng: -2.992
    visitMinutes: 90
    description: {en: "The band's life, with a Korean audio guide", ko: "한국어로 듣는 비틀스 이야기"}
  - id: cavern-club
    name: Cavern Club
    nameKo: 캐번 클럽
    kind: theatre
    lat: 53.4062
    lng: -2.9879
    visitMinutes: 60
    description: {en: "Live Beatles songs in the rebuilt cellar", ko: "비틀스 노래가 흐르는 지하 클럽"}
  - id: anfield
    name: Anfield
    nameKo: 안필드
    kind: landmark
    lat: 53.4308
    lng: -2.9608
    visitMinutes: 120
    bookAhead: true
    description: {en: "Touch the sign in Liverpool FC's tunnel", ko: "리버풀 FC 홈구장 투어"}
  - id: pier-head
    name: Pier Head
    nameKo: 피어 헤드
    kind: landmark
    lat: 53.4045
    lng: -2.9964
    visitMinutes: 30
    description: {en: "The Three Graces and the Beatles statue", ko: "비틀스 동상이 걷는 강변 광장"}
  - id: liverpool-cathedral
    name: Liverpool Cathedral
    nameKo: 리버풀 대성당
    kind: church
    lat: 53.39751
    lng: -2.97305
    visitMinutes: 60
    description: {en: "Britain's largest cathedral, with a tower view", ko: "영국에서 가장 큰 성당"}
  - id: royal-liver-building
    name: Royal Liver Building
    nameKo: 로열 리버 빌딩
    kind: viewpoint
    lat: 53.4058
    lng: -2.9958
    visitMinutes: 70
    bookAhead: true
    description: {en: "Tour the clock tower under the Liver Birds", ko: "도시의 상징 새가 앉은 시계탑"}
  - id: metropolitan-cathedral
    name: Metropolitan Cathedral
    nameKo: 메트로폴리탄 대성당
    kind: church
    lat: 53.40472
    lng: -2.96889
    visitMinutes: 30
    description: {en: "A concrete crown flooded with coloured light", ko: "색유리 빛이 쏟아지는 원형 성당"}
  - id: museum-of-liverpool
    name: Museum of Liverpool
    nameKo: 리버풀 박물관
    kind: museum
    lat: 53.4031
    lng: -2.9956
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Docks, football and music, free", ko: "무료로 보는 항구와 축구, 음악"}
  - id: walker-art-gallery
    name: Walker Art Gallery
    nameKo: 워커 미술관
    kind: gallery
    lat: 53.41007
    lng: -2.97967
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Rembrandt, Pre-Raphaelites and Hockney", ko: "렘브란트부터 호크니까지"}
  - id: penny-lane
    name: Penny Lane
    nameKo: 페니 레인
    kind: landmark
    lat: 53.38694
    lng: -2.91944
    visitMinutes: 20
    description: {en: "The street sign and barber's from the song", ko: "노래 속 거리 표지판과 이발소"}
  - id: st-georges-hall
    name: St George's Hall
    nameKo: 세인트 조지 홀
    kind: landmark
    lat: 53.4086
    lng: -2.9801
    visitMinutes: 30
    description: {en: "A Grecian temple facing Lime Street station", ko: "역 앞의 신전 같은 건물"}
  - id: world-museum
    name: World Museum
    nameKo: 월드 뮤지엄
    kind: museum
    lat: 53.41
    lng: -2.98167
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "Mummies, an aquarium and a planetarium", ko: "미라와 수족관, 천문관"}
  - id: bombed-out-church
    name: Bombed Out Church
    nameKo: 세인트 루크 교회
    localName: St Luke's Church
    kind: ruins
    lat: 53.4017
    lng: -2.9752
    visitMinutes: 20
    description: {en: "Left roofless since the 1941 Blitz", ko: "폭격 맞은 그대로 남긴 교회"}
  - id: sefton-park
    name: Sefton Park
    nameKo: 세프턴 공원
    kind: park
    lat: 53.38333
    lng: -2.93333
    visitMinutes: 60
    description: {en: "A Victorian palm house among lakes", ko: "유리 온실이 있는 호수 공원"}
  - id: another-place
    name: Another Place
    nameKo: 크로스비 해변
    kind: beach
    lat: 53.47185
    lng: -3.04338
    visitMinutes: 90
    description: {en: "Gormley's hundred iron men face the tide", ko: "바다를 보는 철제 인간 100명"}
  - id: mendips
    name: Mendips
    nameKo: 존 레넌의 집
    kind: museum
    lat: 53.37722
    lng: -2.88139
    visitMinutes: 75
    bookAhead: true
    description: {en: "Lennon's boyhood home, by guided tour", ko: "투어로만 보는 레넌의 어린 시절 집"}
  - id: 20-forthlin-road
    name: 20 Forthlin Road
    nameKo: 폴 매카트니의 집
    kind: museum
    lat: 53.3697
    lng: -2.89789
    visitMinutes: 60
    bookAhead: true
    description: {en: "The front room where early hits were written", ko: "초기 히트곡을 쓴 거실"}
  - id: speke-hall
    name: Speke Hall
    nameKo: 스피크 홀
    kind: palace
    lat: 53.3367
    lng: -2.87429
    visitMinutes: 120
    description: {en: "A Tudor manor with a priest's hiding place", ko: "비밀 방이 있는 튜더 저택"}
  - id: liverpool-town-hall
    name: Liverpool Town Hall
    nameKo: 리버풀 시청사
    kind: landmark
    lat: 53.4071
    lng: -2.9916
    visitMinutes: 15
    description: {en: "The balcony where the Beatles waved in 1964", ko: "비틀스가 손을 흔든 발코니"}
  - id: lady-lever-art-gallery
    name: Lady Lever Art Gallery
    nameKo: 레이디 레버 미술관
    kind: gallery
    lat: 53.35576
    lng: -2.99932
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Pre-Raphaelites in a soap maker's village", ko: "비누 회사가 만든 마을의 미술관"}
  - id: philharmonic-dining-rooms
    name: Philharmonic Dining Rooms
    nameKo: 필하모닉 펍
    kind: bar
    lat: 53.4018
    lng: -2.9705
    visitMinutes: 60
    description: {en: "A palace of a pub with marble lavatories", ko: "화장실까지 대리석인 화려한 펍"}
  - id: bold-street
    name: Bold Street
    nameKo: 볼드 스트리트
    kind: foodStreet
    lat: 53.4031
    lng: -2.9776
    visitMinutes: 60
    description: {en: "Independent kitchens from all over the world", ko: "세계 각국의 작은 식당 거리"}
  - id: leaf
    name: Leaf
    kind: cafe
    lat: 53.40294
    lng: -2.97757
    visitMinutes: 45
    description: {en: "Loose-leaf tea and brunch in an old cinema", ko: "옛 극장에서 즐기는 차와 브런치"}
  - id: 92-degrees-coffee
    name: 92 Degrees Coffee
    kind: cafe
    lat: 53.40148
    lng: -2.97131
    visitMinutes: 30
    description: {en: "A local roaster near the two cathedrals", ko: "두 대성당 사이의 로스터리"}
  - id: delifonseca-dockside
    name: Delifonseca Dockside
    kind: restaurant
    lat: 53.38597
    lng: -2.98084
    visitMinutes: 75
    description: {en: "Blackboard specials beside a food hall", ko: "식료품점에 딸린 부둣가 식당"}
  - id: ye-cracke
    name: Ye Cracke
    nameKo: 예 크랙
    kind: bar
    lat: 53.40094
    lng: -2.97219
    visitMinutes: 60
    description: {en: "Lennon's art-school local", ko: "존 레넌의 학생 시절 단골 펍"}
  - id: liverpool-one
    name: Liverpool ONE
    nameKo: 리버풀 원
    kind: departmentStore
    lat: 53.4036
    lng: -2.9872
    visitMinutes: 90
    description: {en: "Open-air shopping between centre and docks", ko: "도심과 부두를 잇는 야외 쇼핑가"}
  - id: mathew-street
    name: Mathew Street
    nameKo: 매슈 스트리트
    kind: shoppingStreet
    lat: 53.4064
    lng: -2.987
    visitMinutes: 30
    description: {en: "Beatles souvenirs from end to end", ko: "비틀스 기념품 가게의 거리"}
  - id: the-bluecoat
    name: The Bluecoat
    nameKo: 블루코트
    kind: store
    lat: 53.4042
    lng: -2.9839
    visitMinutes: 30
    description: {en: "Craft shops around a 1717 courtyard", ko: "1717년 안뜰의 공예품 가게"}
  - id: church-street
    name: Church Street
    nameKo: 처치 스트리트
    kind: shoppingStreet
    lat: 53.405
    lng: -2.9835
    visitMinutes: 40
    description: {en: "The pedestrian high street", ko: "대중 브랜드의 보행자 거리"}
