.hero {
    display: grid;
    align-items: center;
    gap: 24px 48px;
    margin-bottom: clamp(40px, 6vw, 72px);
}

.hero h1 {
    font-size: clamp(1.875rem, 4.4vw, 3.125rem);
}

.hero .muted {
    font-size: clamp(1rem, 1.8vw, 1.1875rem);
}

.hero .button {
    flex: 1 1 13rem;
}

.hero .cluster {
    gap: 12px;
    margin-top: 8px;
}

.hero-pictures {
    display: grid;
    place-items: center;
    padding-block: 16px;
}

.hero-pictures img {
    grid-area: 1 / 1;
    width: 42%;
    aspect-ratio: 4 / 5;
    border: 6px solid var(--surface);
    border-radius: 28px;
    box-shadow: 0 12px 28px rgb(0 0 0 / 14%);
    object-fit: cover;
}

.hero-pictures :nth-child(1) {
    transform: translateX(-60%) rotate(-8deg);
}

.hero-pictures :nth-child(2) {
    transform: translateX(60%) rotate(8deg);
}

.hero-pictures :nth-child(3) {
    z-index: 1;
    width: 58%;
}

.features {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(min(100%, 14rem), 1fr));
    gap: 16px;
}

.features .card {
    padding: 12px;
}

.features .picture {
    aspect-ratio: 5 / 4;
    object-position: center 85%;
}

.features .stack {
    padding: 16px 12px 12px;
}

@media (min-width: 52rem) {
    .hero {
        grid-template-columns: 1.15fr 1fr;
    }

    .hero-pictures {
        order: 1;
    }
}
